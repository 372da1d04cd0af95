import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProjectThumbnail } from '@/components/cabin/ProjectThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { SearchSheet } from '@/components/ui/modals/SearchSheet';
import { Sheet } from '@/components/ui/modals/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { radii } from '@/config/theme';
import { useProjects } from '@/hooks/projects/useProjects';
import { useToday } from '@/hooks/ui/useToday';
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
  const today = useToday();
  const navigation = useNavigation();
  const { projects = [] } = useProjects();
  const otherProjects = projects.filter(({ id }) => id !== project.id);
  const sheetProps = { title: 'Compare with', isVisible, onClose };

  function openComparison(otherProject: Project): void {
    onClose();
    navigation.navigate('Compare', { projectIds: [project.id, otherProject.id] });
  }

  if (otherProjects.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <StateMessage
          icon="copy-outline"
          title="Nothing to compare yet"
          message="Duplicate this project and change a finish, then see the two side by side."
        />
      </Sheet>
    );
  }
  return (
    <SearchSheet
      {...sheetProps}
      searchLabel="Search projects"
      findItems={(query) => otherProjects.filter(({ name }) => matchesSearchQuery(name, query))}
      noResults={<NoMatchingProjects />}
      renderItem={(otherProject) => (
        <ListRow
          title={otherProject.name}
          subtitle={`Updated ${formatRecentTime(otherProject.updatedAt, today)}`}
          leading={<ProjectThumbnail project={otherProject} style={styles.thumbnail} />}
          hasChevron
          onPress={() => openComparison(otherProject)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 48, height: 58, borderRadius: radii.small } });
