import { useWindowDimensions } from 'react-native';

import { useIsWideWindow } from '@/components/ui/useIsWideWindow';

const WINDOW_HEIGHT_FRACTIONS = { Summary: 0.48, Revision: 0.36 };
// A wider frame needs more height to show the cabin's ceiling and floor.
const WIDE_WINDOW_SCALE = 1.3;

export type HeroScreenName = keyof typeof WINDOW_HEIGHT_FRACTIONS;

export function useHeroHeight(screenName: HeroScreenName): number {
  const scale = useIsWideWindow() ? WIDE_WINDOW_SCALE : 1;
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTIONS[screenName] * scale);
}
