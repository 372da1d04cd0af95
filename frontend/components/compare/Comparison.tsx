import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import without from 'lodash/without';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { CompareSheet } from '@/components/projects/CompareSheet';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { HeaderSubtitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import {
  compareDesigns,
  findCommonSize,
  listMasses,
  MAX_COMPARED_DESIGN_COUNT,
} from '@/domain/quotation/comparison';
import { type ComparedProject, useProposalExport } from '@/hooks/documents/useProposalExport';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { ColumnPicture } from './ColumnPicture';
import { ComparisonSection } from './ComparisonSection';
import { ProjectColumnHeader } from './ProjectColumnHeader';

const COLUMN_HEADERS_INDEX = 1;

function formatDifferenceCount(count: number): string {
  return count === 1 ? '1 difference' : `${count} differences`;
}

export function Comparison({ columns }: { columns: ComparedProject[] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { exportProposal, isExporting } = useProposalExport(columns);
  // With large text the cells are stacked, and each names its project.
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const rows = compareDesigns(columns, usePreferences().units);
  const [differentRows, equalRows] = partition(rows, (row) => row.isDifferent);
  const commonSize = findCommonSize(rows);
  const masses = listMasses(rows);
  const projectIds = columns.map(({ projectId }) => projectId);
  const isFull = columns.length === MAX_COMPARED_DESIGN_COUNT;
  const sizePrefix = isFull ? 'All' : 'Both';
  const equalTitle = isFull ? 'The same in all three' : 'The same in both';

  function removeProject(projectId: string): void {
    navigation.navigate('Compare', { projectIds: without(projectIds, projectId) });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Compare"
        subtitle={
          commonSize &&
          !isStacked && (
            <HeaderSubtitle>{isNarrow ? commonSize : `${sizePrefix} ${commonSize}`}</HeaderSubtitle>
          )
        }
        action={
          !isFull && (
            <IconButton icon="add" label="Add a third design" onPress={() => setIsPickerVisible(true)} />
          )
        }
      />
      <ScrollView
        stickyHeaderIndices={isStacked ? [] : [COLUMN_HEADERS_INDEX]}
        contentContainerStyle={layoutStyles.column}
      >
        <View style={styles.columns}>
          {columns.map((column, index) => (
            <ColumnPicture
              key={column.projectId}
              column={column}
              number={index + 1}
              onRemove={isFull ? (): void => removeProject(column.projectId) : undefined}
            />
          ))}
        </View>
        {/* A sticky header moves its child's style to a wrapper, so the row needs a view of its own. */}
        <View style={styles.stickyHeader}>
          <View style={[styles.columns, isStacked && styles.stack]}>
            {columns.map((column, index) => (
              <ProjectColumnHeader
                key={column.projectId}
                column={column}
                number={index + 1}
                mass={masses[index]}
              />
            ))}
          </View>
        </View>
        <ComparisonSection
          title={formatDifferenceCount(differentRows.length)}
          rows={differentRows}
          columns={columns}
        />
        <ComparisonSection
          title={differentRows.length > 0 ? equalTitle : 'No differences'}
          rows={equalRows}
          columns={columns}
        />
      </ScrollView>
      <Footer>
        <Button
          label="Export proposal"
          icon="share-outline"
          isLoading={isExporting}
          onPress={exportProposal}
        />
      </Footer>
      <CompareSheet
        projectIds={projectIds}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg + spacing.xs },
  stack: { flexDirection: 'column' },
  stickyHeader: { paddingVertical: spacing.sm, backgroundColor: colors.background },
}));
