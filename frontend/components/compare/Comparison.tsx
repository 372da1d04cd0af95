import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { compareDesigns, type ComparisonRow } from '@/domain/quotation/comparison';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Project } from '@/types/api';
import type { CabinDesign } from '@/types/design';

import { ComparisonRowView } from './ComparisonRowView';
import { ProjectColumnHeader } from './ProjectColumnHeader';

const COLUMN_HEADERS_INDEX = 1;

interface ComparisonProps {
  projects: [Project, Project];
  designs: [CabinDesign, CabinDesign];
}

function formatDifferenceCount(count: number): string {
  return count === 1 ? '1 difference' : `${count} differences`;
}

export function Comparison({ projects, designs }: ComparisonProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // With large text the cells are stacked, and each names its project.
  const hasColumns = !useIsLargeText();
  const { units } = usePreferences();
  const rows = compareDesigns(designs, units);
  const [differentRows, equalRows] = partition(rows, (row) => row.isDifferent);

  function renderSection(title: string, sectionRows: ComparisonRow[]): ReactNode {
    return (
      sectionRows.length > 0 && (
        <View style={styles.section}>
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            color="onSurfaceVariant"
            style={styles.sectionTitle}
          >
            {title}
          </Text>
          {sectionRows.map((row) => (
            <ComparisonRowView key={row.label} row={row} designs={designs} projects={projects} />
          ))}
        </View>
      )
    );
  }

  return (
    <ScrollView
      stickyHeaderIndices={hasColumns ? [COLUMN_HEADERS_INDEX] : []}
      contentContainerStyle={[layoutStyles.column, { paddingBottom: bottom }]}
    >
      <View style={styles.columns}>
        <CabinSnapshot design={designs[0]} preset="corner" style={styles.snapshot} />
        <CabinSnapshot design={designs[1]} preset="corner" style={styles.snapshot} />
      </View>
      {/* A sticky header moves its child's style to a wrapper, so the row needs a view of its own. */}
      <View style={styles.stickyHeader}>
        <View style={styles.columns}>
          <ProjectColumnHeader project={projects[0]} />
          <ProjectColumnHeader project={projects[1]} />
        </View>
      </View>
      {renderSection(formatDifferenceCount(differentRows.length), differentRows)}
      {renderSection(differentRows.length > 0 ? 'The same in both' : 'No differences', equalRows)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  snapshot: { flex: 1, aspectRatio: 3 / 4, borderRadius: radii.card },
  stickyHeader: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionTitle: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
}));
