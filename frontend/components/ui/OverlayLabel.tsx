import type { ComponentProps, ReactNode } from 'react';

import { MAX_OVERLAY_FONT_SCALE } from '@/config/theme';

import { Text } from './Text';

/** Text over the 3D view, where it must not grow enough to cover the cabin. */
export function OverlayLabel(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="label" color="onOverlay" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />;
}
