import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectThumbnail } from '@/components/cabin/ProjectThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { radii, spacing } from '@/config/theme';
import { useProjects } from '@/hooks/useProjects';
import type { Project } from '@/types/api';
import { formatRecentTime } from '@/utils/dates';
import { matchesSearchQuery } from '@/utils/text';

import { NoMatchingProjects } from './NoMatchingProjects';

interface CompareSheetProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for the project to compare `project` with. */
export function CompareSheet({ project, isVisible, onClose }: CompareSheetProps): ReactNode {
  const navigation = useNavigation();
  const { projects = [] } = useProjects();
  const [query, setQuery] = useState('');
  const otherProjects = projects.filter(({ id }) => id !== project.id);
  const hasOtherProjects = otherProjects.length > 0;

  function openComparison(otherProject: Project): void {
    onClose();
    navigation.navigate('Compare', { projectIds: [project.id, otherProject.id] });
  }

  return (
    <Sheet
      title="Compare with"
      isFullHeight={hasOtherProjects}
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setQuery('')}
    >
      {hasOtherProjects ? (
        <View style={styles.content}>
          <SearchField label="Search projects" value={query} onChangeText={setQuery} />
          <FlashList
            data={otherProjects.filter(({ name }) => matchesSearchQuery(name, query))}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<NoMatchingProjects onClearSearch={() => setQuery('')} />}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={`Updated ${formatRecentTime(item.updatedAt)}`}
                leading={<ProjectThumbnail project={item} style={styles.thumbnail} />}
                hasChevron
                onPress={() => openComparison(item)}
              />
            )}
          />
        </View>
      ) : (
        <StateMessage
          icon="copy-outline"
          title="Nothing to compare yet"
          message="Duplicate this project and change a finish, then see the two side by side."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.xl },
  thumbnail: { width: 48, height: 58, overflow: 'hidden', borderRadius: radii.small },
});
