import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/utils/map/geometry';

/** A view's size, which is null until its first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // The browser reports a size of 0 while another screen is shown.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}

/** Like `useLayoutSize`, but renders again only if the height differs from `expectedHeight`. */
export function useLayoutHeight(
  expectedHeight: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(expectedHeight);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) setHeight(Math.round(layout.height));
  }, []);
  return [height, handleLayout];
}
