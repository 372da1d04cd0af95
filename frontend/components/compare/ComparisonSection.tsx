import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { ValueRow } from '@/components/summary/ValueRow';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { type ComparisonCell, type ComparisonRow, describeCell } from '@/domain/quotation/comparison';
import type { ComparedProject } from '@/hooks/documents/useProposalExport';

interface RowProps {
  row: ComparisonRow;
  columns: ComparedProject[];
}

interface ComparisonSectionProps {
  title: string;
  rows: ComparisonRow[];
  columns: ComparedProject[];
}

function Cell({ cell, column }: { cell: ComparisonCell; column: ComparedProject }): ReactNode {
  const isStacked = useIsLargeText();
  const { value, finish, surface, isDiscontinued } = cell;
  const caption = compact([surface?.code, finish]).join(surface?.part === 'door' ? '\n' : ' · ');

  return (
    <View
      accessible
      aria-label={`${column.projectName}: ${describeCell(cell)}`}
      role="group"
      style={!isStacked && layoutStyles.fill}
    >
      {isStacked && (
        <Text variant="caption" color="onSurfaceMuted">
          {column.projectName}
        </Text>
      )}
      {surface && <SurfaceSwatch row={surface} design={column.design} style={styles.swatch} />}
      <Text variant="caption">{value}</Text>
      {caption !== '' && (
        <Text variant="caption" color="onSurfaceMuted">
          {caption}
        </Text>
      )}
      {isDiscontinued && (
        <Text variant="captionStrong" color="warning">
          Discontinued
        </Text>
      )}
    </View>
  );
}

function DifferentRow({ row: { label, cells }, columns }: RowProps): ReactNode {
  const isStacked = useIsLargeText();

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="label">{label}</Text>
      <View style={[styles.cells, !isStacked && styles.columns]}>
        {columns.map(
          (column, index) =>
            cells[index] && <Cell key={column.projectId} cell={cells[index]} column={column} />,
        )}
      </View>
    </View>
  );
}

/** Shows a row that differs as one cell for each design, and any other as its single value. */
export function ComparisonSection({ title, rows, columns }: ComparisonSectionProps): ReactNode {
  return (
    rows.length > 0 && (
      <Card style={styles.card}>
        <SectionHeader title={title} />
        <DividedRows>
          {rows.map((row) =>
            row.isDifferent ? (
              <DifferentRow key={row.label} row={row} columns={columns} />
            ) : (
              row.cells[0] && (
                <ValueRow key={row.label} label={row.label} value={describeCell(row.cells[0])} />
              )
            ),
          )}
        </DividedRows>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  // The margin and padding align the cells with the pictures above them.
  card: {
    gap: 10,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  row: { gap: spacing.xs },
  cells: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  swatch: { width: '100%', height: 36, marginBottom: spacing.xs, borderRadius: radii.small },
});
