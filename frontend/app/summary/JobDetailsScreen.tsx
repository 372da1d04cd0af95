import type { ReactNode } from 'react';

import { MissingProject } from '@/components/projects/MissingProject';
import { JobDetailsForm } from '@/components/summary/JobDetailsForm';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function JobDetailsScreen({ route }: ScreenProps<'JobDetails'>): ReactNode {
  const project = useProject(route.params.projectId);
  return project ? <JobDetailsForm project={project} /> : <MissingProject />;
}
