import type { ReactNode } from 'react';

import { CabinDetails } from '@/components/details/CabinDetails';
import { MissingProject } from '@/components/projects/MissingProject';
import { SECTION_PARTS } from '@/domain/cabin/detailsView';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function CabinDetailsScreen({ route }: ScreenProps<'CabinDetails'>): ReactNode {
  const { projectId, section = 'size', fitting } = route.params;
  const project = useProject(projectId);
  return project ? (
    <CabinDetails project={project} initialPart={fitting ?? SECTION_PARTS[section]} />
  ) : (
    <MissingProject />
  );
}
