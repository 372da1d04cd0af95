import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';

import type { SheetAction } from '@/components/ui/modals/ActionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/config/theme';
import { matchesProjectQuery } from '@/domain/projects/jobDetails';
import { useProjectExport } from '@/hooks/revisions/useProjectExport';
import type { Project } from '@/types/api';

import { NewProjectCard } from './NewProjectCard';
import { NoMatchingProjects } from './NoMatchingProjects';
import { ProjectMenu } from './ProjectMenu';
import { ProjectRow } from './ProjectRow';

interface ProjectListProps {
  projects: Project[];
  refreshControl: ReactElement<RefreshControlProps>;
  onCreate: () => void;
}

export function ProjectList({ projects, refreshControl, onCreate }: ProjectListProps): ReactNode {
  const navigation = useNavigation();
  const { exportProject, exportingProjectIds } = useProjectExport();
  const [query, setQuery] = useState('');
  // The id outlives the open menu, because the menu's dialogs appear after it closes.
  const [menuProjectId, setMenuProjectId] = useState<string>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuProject = projects.find(({ id }) => id === menuProjectId);
  const isSearching = query.trim() !== '';
  const listRef = useRef<FlashListRef<Project>>(null);
  const newestProjectId = projects[0]?.id;

  // Search results, a new copy and a renamed project all appear at the top.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, newestProjectId]);

  function openMenu(project: Project): void {
    setMenuProjectId(project.id);
    setIsMenuVisible(true);
  }

  function listRowActions(project: Project): SheetAction[] {
    const params = { projectId: project.id };
    return [
      {
        label: 'Edit design',
        icon: 'color-palette-outline',
        onPress: () => navigation.navigate('Wizard', params),
      },
      {
        label: 'View summary',
        icon: 'reader-outline',
        onPress: () => navigation.navigate('Summary', params),
      },
      { label: 'Export PDF', icon: 'share-outline', onPress: () => exportProject(project, 'pdf') },
    ];
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search projects" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        ref={listRef}
        data={isSearching ? projects.filter((project) => matchesProjectQuery(project, query)) : projects}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProjectRow
            project={item}
            isExporting={exportingProjectIds.includes(item.id)}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={isSearching ? null : <NewProjectCard onPress={onCreate} />}
        ListEmptyComponent={<NoMatchingProjects onClearSearch={() => setQuery('')} />}
        // Anchoring would hide a row that moves to the top after an edit.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {menuProject && (
        <ProjectMenu
          project={menuProject}
          extraActions={listRowActions(menuProject)}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
