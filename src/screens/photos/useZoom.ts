import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { fitInside, type FormPhoto } from '../../domain/photos/formPhotos';
import type { Size } from '../../types/geometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 20;

/** `x` and `y` translate the scaled photo away from the centre of the viewport. */
export type Zoom = { scale: number; x: number; y: number };

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

interface ZoomControl {
  zoom: SharedValue<Zoom>;
  zoomGesture: ReturnType<typeof useSimultaneousGestures>;
}

/** Pinch, double-tap and pan for `photo` inside `viewport`. Another photo starts without zoom. */
export function useZoom(photo: FormPhoto, viewport: Size): ZoomControl {
  const zoom = useSharedValue(NO_ZOOM);
  const photoSize = fitInside(photo, viewport);

  useEffect(() => zoom.set(NO_ZOOM), [zoom, photo.id, viewport.width, viewport.height]);

  /** Keeps each edge of the photo from moving inside the viewport. */
  const clampZoom = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX = Math.max(0, (photoSize.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (photoSize.height * scale - viewport.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Returns the zoom at `scale` that keeps the same pixel under the focal point. */
  const getZoomAround = (focalX: number, focalY: number, scale: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const offsetX = focalX - viewport.width / 2;
    const offsetY = focalY - viewport.height / 2;
    const ratio = scale / current.scale;
    return clampZoom({
      scale,
      x: offsetX - (offsetX - current.x) * ratio,
      y: offsetY - (offsetY - current.y) * ratio,
    });
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      zoom.set(getZoomAround(focalX, focalY, clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE)));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      zoom.set(withTiming(getZoomAround(x, y, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE)));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
    },
  });

  return { zoom, zoomGesture: useSimultaneousGestures(pinchGesture, doubleTapGesture, panGesture) };
}
