import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { fitInside, type PhotoImage } from '../../../domain/photos/formPhotos';
import { extendShape, isShapeVisible, toMarkupPoint } from '../../../domain/photos/markup';
import type { MarkupPoint, MarkupShape } from '../../../types/entities';
import { useLayoutSize } from '../../../utils/useLayoutSize';
import { FullPhoto } from './FullPhoto';

export type MarkupTool = Pick<MarkupShape, 'kind' | 'color'>;

interface MarkupCanvasProps {
  photo: PhotoImage;
  tool: MarkupTool;
  isDisabled: boolean;
  onAddShape(shape: MarkupShape): void;
}

/** Turns each drag on the photo into a shape. */
export function MarkupCanvas({
  photo,
  tool,
  isDisabled,
  onAddShape,
}: MarkupCanvasProps): ReactNode {
  const { t } = useTranslation();
  const [viewport, handleLayout] = useLayoutSize();
  const [activeShape, setActiveShape] = useState<MarkupShape | null>(null);
  // On Android `locationX` is relative to whichever view is under the finger, so a drag is
  // measured in page coordinates from the origin that its first touch gives.
  const originRef = useRef({ x: 0, y: 0 });
  const canvasSize = fitInside(photo, viewport);

  /** Returning true keeps native gestures from taking over the touch on Android. */
  function startShape({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }: GestureResponderEvent): boolean {
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    const point = toMarkupPoint(locationX, locationY, canvasSize);
    setActiveShape({ ...tool, points: [point, point] });
    return true;
  }

  function getDragPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): MarkupPoint {
    return toMarkupPoint(pageX - originRef.current.x, pageY - originRef.current.y, canvasSize);
  }

  function continueShape(event: GestureResponderEvent): void {
    const point = getDragPoint(event);
    setActiveShape(shape => shape && extendShape(shape, point));
  }

  function finishShape(event: GestureResponderEvent): void {
    const shape = activeShape && extendShape(activeShape, getDragPoint(event));
    if (shape && isShapeVisible(shape)) {
      onAddShape(shape);
    }
    setActiveShape(null);
  }

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <View
        accessible
        role="img"
        aria-label={t('photos.markup.canvas')}
        onStartShouldSetResponder={() => !isDisabled}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startShape}
        onResponderMove={continueShape}
        onResponderRelease={finishShape}
        onResponderTerminate={() => setActiveShape(null)}
        style={[styles.canvas, canvasSize]}
      >
        <FullPhoto
          photo={activeShape ? { ...photo, markup: [...photo.markup, activeShape] } : photo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { position: 'absolute', pointerEvents: 'box-only' },
});
