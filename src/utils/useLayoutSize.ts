import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../types/geometry';

/** Returns the size of the view that receives the handler as `onLayout`. It starts at 0 by 0. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
