import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { typography } from '@/config/theme';
import { computePrintCrop, DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import { computePrintPpi, MIN_SHARP_PRINT_PPI } from '@/domain/images/printResolution';
import type { PrintFraming } from '@/hooks/images/usePrintFraming';

export function ResolutionNotice({ framing }: { framing: PrintFraming }): ReactNode {
  const { image, panel, transform } = framing;
  const ppi = Math.round(computePrintPpi(image, computePrintCrop(image, panel, transform), panel));
  const isBlurred = ppi < MIN_SHARP_PRINT_PPI;
  const advice =
    transform.zoom > DEFAULT_PRINT_TRANSFORM.zoom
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
        : `${ppi} ppi at full size`}
    </Text>
  );
}

// Two lines are reserved, so that the print does not move when the warning appears.
const styles = StyleSheet.create({ notice: { minHeight: 2 * typography.caption.lineHeight } });
