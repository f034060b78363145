import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { fitInside } from '../../../domain/photos/formPhotos';
import { toMarkupPoint } from '../../../domain/photos/markup';
import { SIGNATURE_SIZE, type Signature } from '../../../domain/reports/signatures';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';
import { useLayoutSize } from '../../../utils/useLayoutSize';
import { SignatureDrawing } from './SignatureDrawing';

interface SignaturePadProps {
  signature: Signature;
  onChange: Dispatch<SetStateAction<Signature>>;
}

/** Takes the free space of its parent, and turns each drag into a stroke. */
export function SignaturePad({ signature, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [viewport, handleLayout] = useLayoutSize();
  const size = fitInside(SIGNATURE_SIZE, viewport);
  const panGesture = usePanGesture({
    testID: 'signature',
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => onChange(strokes => [...strokes, [toMarkupPoint(x, y, size)]]),
    onUpdate: ({ x, y }) =>
      onChange(strokes => [
        ...strokes.slice(0, -1),
        [...(strokes.at(-1) ?? []), toMarkupPoint(x, y, size)],
      ]),
  });

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="img"
          aria-label={t('reports.signature.pad')}
          collapsable={false}
          style={[styles.pad, size, { backgroundColor: colors.card, outlineColor: colors.outline }]}
        >
          <View style={[styles.baseline, { backgroundColor: colors.controlBorder }]} />
          <SignatureDrawing signature={signature} size={size} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pad: { borderRadius: RADIUS.card, outlineStyle: 'solid', outlineWidth: 1 },
  baseline: { position: 'absolute', left: '6%', right: '6%', bottom: '20%', height: 1 },
});
