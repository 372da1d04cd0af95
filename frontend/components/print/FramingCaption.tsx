import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { typography } from '@/config/theme';
import { computePrintCrop, DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import { computePrintPpi, MIN_SHARP_PRINT_PPI } from '@/domain/images/printResolution';
import type { PrintFraming } from '@/hooks/images/usePrintFraming';

/** Explains the gestures and states the resolution, or warns that it is too low. */
export function FramingCaption({ framing }: { framing: PrintFraming }): ReactNode {
  const { image, panel, transform } = framing;
  const computePpi = (zoom: number): number =>
    Math.round(computePrintPpi(image, computePrintCrop(image, panel, { ...transform, zoom }), panel));
  const ppi = computePpi(transform.zoom);
  const isBlurred = ppi < MIN_SHARP_PRINT_PPI;
  const advice =
    computePpi(DEFAULT_PRINT_TRANSFORM.zoom) >= MIN_SHARP_PRINT_PPI
      ? 'Zoom out to sharpen it.'
      : 'Print from a larger original.';

  return (
    <Text
      aria-live="polite"
      variant={isBlurred ? 'captionStrong' : 'caption'}
      color={isBlurred ? 'warning' : 'onSurfaceMuted'}
      align="center"
      style={styles.notice}
    >
      {isBlurred
        ? `Only ${ppi} ppi at full size, so it will look blurred. ${advice}`
        : `Drag and pinch to frame your print\n${ppi} ppi at full size`}
    </Text>
  );
}

// On a wide screen the warning has one line, which would otherwise move the print.
const styles = StyleSheet.create({ notice: { minHeight: 2 * typography.caption.lineHeight } });
