import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import type { ComparisonCell, ComparisonRow } from '@/domain/comparison';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { CabinDesign } from '@/types/design';

interface ComparisonRowViewProps {
  row: ComparisonRow;
  designs: [CabinDesign, CabinDesign];
}

function Cell({
  cell: { value, surface },
  design,
}: {
  cell: ComparisonCell;
  design: CabinDesign;
}): ReactNode {
  const styles = useStyles();

  return (
    <View accessible style={styles.cell}>
      {surface && <SurfaceSwatch row={surface} design={design} style={styles.swatch} />}
      <Text variant="label">{value}</Text>
      {surface?.isSelected && (
        <Text variant="caption" color="onSurfaceMuted">
          {compact([surface.code, surface.finish]).join('\n')}
        </Text>
      )}
      {surface?.isDiscontinued && <Badge label="Discontinued" tone="warning" />}
    </View>
  );
}

export function ComparisonRowView({
  row: { label, cells, isDifferent },
  designs,
}: ComparisonRowViewProps): ReactNode {
  const styles = useStyles();

  return (
    <Card role="group" aria-label={label} style={[styles.card, isDifferent && styles.differentCard]}>
      <View accessible style={styles.header}>
        <Text variant="captionStrong" color={isDifferent ? 'onPrimaryContainer' : 'onSurfaceMuted'}>
          {label}
        </Text>
        {isDifferent && <Badge label="Different" tone="primary" icon="swap-horizontal" />}
      </View>
      <View style={styles.cells}>
        <Cell cell={cells[0]} design={designs[0]} />
        <View style={styles.divider} />
        <Cell cell={cells[1]} design={designs[1]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, padding: 10, borderRadius: radii.control, borderWidth: 2, borderColor: colors.surface },
  differentCard: { borderColor: colors.primary },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.divider },
  swatch: { width: '100%', aspectRatio: 2, marginBottom: 6, borderRadius: radii.small },
}));
