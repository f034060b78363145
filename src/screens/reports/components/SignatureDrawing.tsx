import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  buildSignaturePath,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
  type Signature,
} from '../../../domain/reports/signatures';
import { useColors } from '../../../theme/ThemeProvider';
import type { Size } from '../../../types/geometry';

export function SignatureDrawing({
  signature,
  size,
}: {
  signature: Signature;
  size: Size;
}): ReactNode {
  return (
    <Svg width={size.width} height={size.height} viewBox={SIGNATURE_VIEW_BOX}>
      <Path
        d={buildSignaturePath(signature)}
        fill="none"
        stroke={useColors().text}
        strokeWidth={SIGNATURE_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
