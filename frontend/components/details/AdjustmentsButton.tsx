import uniq from 'lodash/uniq';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/modals/Sheet';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/config/theme';
import type { Adjustment } from '@/domain/cabinLayout/types';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AdjustmentList } from './AdjustmentList';

const PART_NAMES: Record<Adjustment['part'], string> = {
  secondEntrance: 'second door',
  controlPanel: 'control panel',
  mirror: 'mirror',
  handrail: 'handrail',
};

/** A note over the 3D view that names the adjusted parts, and opens the reasons. */
export function AdjustmentsButton({ adjustments }: { adjustments: Adjustment[] }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const summary = `Adjusted to fit: ${uniq(adjustments.map(({ part }) => PART_NAMES[part])).join(', ')}.`;

  useAnnouncement(summary);

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.note}>
        <OverlayLabel variant="caption">{summary}</OverlayLabel>
        <OverlayLabel color="lamp">See why</OverlayLabel>
      </Touchable>
      <Sheet title="Adjusted to fit" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <AdjustmentList adjustments={adjustments} />
        <Text variant="caption" color="onSurfaceMuted">
          Your own choices are kept, and return when the cause is removed.
        </Text>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.md,
    maxWidth: '31%',
    gap: 2,
    padding: 10,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
}));
