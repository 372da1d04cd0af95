import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { DEFAULT_PRINT_TRANSFORM, type PanelSize } from '@/domain/printFraming';
import type { PrintTransform } from '@/types/api';
import type { LocalImage } from '@/types/design';

export interface PrintFraming {
  image: LocalImage;
  panel: PanelSize;
  /** The transform after the last finished gesture or button press. */
  transform: PrintTransform;
  /** Follows the fingers on the UI thread. */
  liveTransform: SharedValue<PrintTransform>;
  commitLiveTransform: () => void;
  setTransform: (transform: PrintTransform) => void;
}

export function usePrintFraming(
  image: LocalImage,
  panel: PanelSize,
  initialTransform: PrintTransform | null,
): PrintFraming {
  const [transform, setCommittedTransform] = useState(initialTransform ?? DEFAULT_PRINT_TRANSFORM);
  const liveTransform = useSharedValue(transform);

  function setTransform(nextTransform: PrintTransform): void {
    liveTransform.set(nextTransform);
    setCommittedTransform(nextTransform);
  }

  const commitLiveTransform = (): void => setCommittedTransform(liveTransform.get());

  return { image, panel, transform, liveTransform, commitLiveTransform, setTransform };
}
