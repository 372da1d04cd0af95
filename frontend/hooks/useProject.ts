import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { Project } from '@/types/api';

/** Returns the displayed project, or undefined if it is deleted or not yet fetched. */
export function useProject(projectId: string): Project | undefined {
  const { sync } = useAccount();
  return useStore(sync.displayedProjects, (state) => state.projectsById.get(projectId));
}
