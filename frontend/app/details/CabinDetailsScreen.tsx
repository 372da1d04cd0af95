import type { ReactNode } from 'react';

import { CabinDetails } from '@/components/details/CabinDetails';
import { MissingProject } from '@/components/projects/MissingProject';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function CabinDetailsScreen({ route }: ScreenProps<'CabinDetails'>): ReactNode {
  const project = useProject(route.params.projectId);
  return project ? (
    <CabinDetails project={project} initialSection={route.params.section ?? 'size'} />
  ) : (
    <MissingProject />
  );
}
