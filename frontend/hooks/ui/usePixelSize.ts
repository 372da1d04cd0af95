import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { type LayoutChangeEvent, PixelRatio } from 'react-native';

import type { PixelSize } from '@/types/graphics';

/** Returns a view's latest non-empty size in pixels, and the `onLayout` handler that measures it. */
export function usePixelSize(): [PixelSize | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<PixelSize>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const width = PixelRatio.getPixelSizeForLayoutSize(layout.width);
    const height = PixelRatio.getPixelSizeForLayoutSize(layout.height);
    if (width > 0 && height > 0) {
      setSize((previousSize) =>
        isEqual(previousSize, { width, height }) ? previousSize : { width, height },
      );
    }
  }

  return [size, handleLayout];
}
