import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import type { ComparisonCell, ComparisonRow } from '@/domain/quotation/comparison';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Project } from '@/types/api';
import type { CabinDesign } from '@/types/design';

interface ComparisonRowViewProps {
  row: ComparisonRow;
  designs: [CabinDesign, CabinDesign];
  projects: [Project, Project];
}

interface CellProps {
  cell: ComparisonCell;
  design: CabinDesign;
  projectName: string;
}

function Cell({ cell: { value, surface }, design, projectName }: CellProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();

  return (
    <View accessible style={!isStacked && styles.column}>
      {isStacked && (
        <Text variant="caption" color="onSurfaceVariant">
          {projectName}
        </Text>
      )}
      {surface && (
        <SurfaceSwatch
          row={surface}
          design={design}
          style={[styles.swatch, isStacked && styles.wideSwatch]}
        />
      )}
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
  projects,
}: ComparisonRowViewProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();

  return (
    <Card role="group" aria-label={label} style={[styles.card, isDifferent && styles.differentCard]}>
      <View accessible style={styles.header}>
        <Text variant="captionStrong" color={isDifferent ? 'onPrimaryContainer' : 'onSurfaceMuted'}>
          {label}
        </Text>
        {isDifferent && <Badge label="Different" tone="primary" icon="swap-horizontal" />}
      </View>
      <View style={[styles.cells, !isStacked && styles.columns]}>
        <Cell cell={cells[0]} design={designs[0]} projectName={projects[0].name} />
        <View style={styles.divider} />
        <Cell cell={cells[1]} design={designs[1]} projectName={projects[1].name} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, padding: 10, borderRadius: radii.control, borderWidth: 2, borderColor: colors.surface },
  differentCard: { borderColor: colors.primary },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  cells: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.divider },
  swatch: { width: '100%', aspectRatio: 2, marginBottom: 6, borderRadius: radii.small },
  wideSwatch: { aspectRatio: 4 },
}));
