import { useAccount } from '@/contexts/AccountContext';
import type { ProjectActions } from '@/sync/projectActions';

export function useProjectActions(): ProjectActions {
  return useAccount().sync.actions;
}
