import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Layout';

const DEFAULT_MIN_COLUMN_WIDTH = 140;

/** Lays out `children` side by side, and stacks them on a narrow screen or with large text. */
export function EqualColumns({
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  return (
    <Row isWrapping align="stretch">
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </Row>
  );
}
