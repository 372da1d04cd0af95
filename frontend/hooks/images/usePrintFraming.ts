import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { DEFAULT_PRINT_TRANSFORM, type PanelSize } from '@/domain/images/printFraming';
import type { PrintTransform } from '@/types/api';
import type { LocalImage } from '@/types/design';

export interface PrintFraming {
  image: LocalImage;
  panel: PanelSize;
  /** The transform after the last finished gesture or button press. */
  transform: PrintTransform;
  /** Follows the fingers on the UI thread. */
  liveTransform: SharedValue<PrintTransform>;
  isChanged: boolean;
  commitLiveTransform: () => void;
  setTransform: (transform: PrintTransform) => void;
}

export function usePrintFraming(
  image: LocalImage,
  panel: PanelSize,
  savedTransform: PrintTransform | null,
): PrintFraming {
  const [initialTransform] = useState(savedTransform ?? DEFAULT_PRINT_TRANSFORM);
  const [transform, setCommittedTransform] = useState(initialTransform);
  const liveTransform = useSharedValue(transform);
  const isChanged = !isEqual(transform, initialTransform);

  function setTransform(nextTransform: PrintTransform): void {
    liveTransform.set(nextTransform);
    setCommittedTransform(nextTransform);
  }

  const commitLiveTransform = (): void => setCommittedTransform(liveTransform.get());

  return { image, panel, transform, liveTransform, isChanged, commitLiveTransform, setTransform };
}
