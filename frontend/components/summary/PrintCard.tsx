import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FramedPrint } from '@/components/print/FramedPrint';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { formatDimensions } from '@/domain/cabin/lengths';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import type { CabinSize, CeilingPrint, LengthUnits } from '@/types/design';

import { SummaryCard } from './SummaryCard';
import { ValueRow } from './ValueRow';

// Fits the card on a phone 320 points wide.
const PRINT_LONG_SIDE_POINTS = 250;

interface PrintCardProps {
  print: CeilingPrint;
  size: CabinSize;
  units: LengthUnits;
  onEdit?: () => void;
}

export function PrintCard({ print, size, units, onEdit }: PrintCardProps): ReactNode {
  const { widthMm, depthMm } = computePrintPanel(size);
  const pointsPerMm = PRINT_LONG_SIDE_POINTS / Math.max(widthMm, depthMm);
  const printSize = { width: widthMm * pointsPerMm, height: depthMm * pointsPerMm };

  return (
    <SummaryCard title="Ceiling print" onEdit={onEdit}>
      <Text variant="caption" color="onSurfaceMuted" align="center">
        Door side
      </Text>
      <FramedPrint print={print} size={size} style={[styles.print, printSize]} />
      <ValueRow label="Panel size" value={formatDimensions([widthMm, depthMm], units)} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  print: { alignSelf: 'center', marginBottom: spacing.sm, borderRadius: radii.small },
});
