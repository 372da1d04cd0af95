import { useNavigation } from '@react-navigation/native';

import type { Project } from '@/types/api';

interface ProjectNavigation {
  /** Opens a Draft in the wizard and a Complete project in the Summary. */
  openProject: (project: Project) => void;
  showProjectList: () => void;
}

export function useProjectNavigation(): ProjectNavigation {
  const navigation = useNavigation();

  return {
    openProject: ({ id, status }) =>
      navigation.navigate(status === 'Complete' ? 'Summary' : 'Wizard', { projectId: id }),
    showProjectList: () => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true }),
  };
}
