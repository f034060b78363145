import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitInside, type FormPhoto } from '../../../domain/photos/formPhotos';
import type { Size } from '../../../types/geometry';
import { useLayoutSize } from '../../../utils/useLayoutSize';
import { useZoom, type Zoom } from '../useZoom';
import { FullPhoto } from './FullPhoto';

/** A released swipe counts as if it continued at its velocity for this long. */
const FLING_SECONDS = 0.25;

interface PageProps {
  photo: FormPhoto;
  pageIndex: number;
  viewport: Size;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  /** Null for the pages beside the current one. */
  zoom: SharedValue<Zoom> | null;
}

function Page({ photo, pageIndex, viewport, position, zoom }: PageProps): ReactNode {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom?.get() ?? { scale: 1, x: 0, y: 0 };
    const pageOffset = (pageIndex - position.get()) * viewport.width;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.page, transformStyle]}>
      <View style={fitInside(photo, viewport)}>
        <FullPhoto photo={photo} />
      </View>
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photos: FormPhoto[];
  index: number;
  onIndexChange(index: number): void;
}

/** Shows `photos[index]` with zoom. While it is not zoomed, a swipe moves to its neighbours. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const { zoom, zoomGesture } = useZoom(photos[index], viewport);
  const position = useSharedValue(index);
  const minIndex = Math.max(0, index - 1);
  const maxIndex = Math.min(photos.length - 1, index + 1);

  useEffect(() => position.set(withTiming(index)), [position, index]);

  const swipeGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX }) => {
      if (zoom.get().scale === 1) {
        position.set(clamp(position.get() - changeX / viewport.width, minIndex, maxIndex));
      }
    },
    onDeactivate: ({ velocityX, canceled }) => {
      const projectedIndex = Math.round(
        position.get() - (velocityX * FLING_SECONDS) / viewport.width,
      );
      const nextIndex =
        canceled || zoom.get().scale > 1 ? index : clamp(projectedIndex, minIndex, maxIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(zoomGesture, swipeGesture)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        {viewport.width > 0 &&
          photos.map(
            (photo, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <Page
                  key={photo.id}
                  photo={photo}
                  pageIndex={pageIndex}
                  viewport={viewport}
                  position={position}
                  zoom={pageIndex === index ? zoom : null}
                />
              ),
          )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
  viewport: { flex: 1, overflow: 'hidden' },
});
