import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProjectThumbnail } from '@/components/cabin/ProjectThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { SearchSheet } from '@/components/ui/modals/SearchSheet';
import { Sheet } from '@/components/ui/modals/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { radii } from '@/config/theme';
import { matchesProjectQuery } from '@/domain/projects/jobDetails';
import { useProjects } from '@/hooks/projects/useProjects';
import { useToday } from '@/hooks/ui/useToday';
import type { Project } from '@/types/api';
import { formatRecentTime } from '@/utils/dates';

import { NoMatchingProjects } from './NoMatchingProjects';

interface CompareSheetProps {
  /** The projects that are already in the comparison. */
  projectIds: string[];
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for one more project to compare, and shows the comparison. */
export function CompareSheet({ projectIds, isVisible, onClose }: CompareSheetProps): ReactNode {
  const today = useToday();
  const navigation = useNavigation();
  const { projects = [] } = useProjects();
  const otherProjects = projects.filter(({ id }) => !projectIds.includes(id));
  const sheetProps = { title: 'Compare with', isVisible, onClose };

  function openComparison(otherProject: Project): void {
    onClose();
    navigation.navigate('Compare', { projectIds: [...projectIds, otherProject.id] });
  }

  if (otherProjects.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <StateMessage
          icon="copy-outline"
          title={projectIds.length > 1 ? 'No other projects' : 'Nothing to compare yet'}
          message="Duplicate a project and change a finish, then see them side by side."
        />
      </Sheet>
    );
  }
  return (
    <SearchSheet
      {...sheetProps}
      searchLabel="Search projects"
      findItems={(query) => otherProjects.filter((project) => matchesProjectQuery(project, query))}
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
