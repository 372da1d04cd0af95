import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { Project } from '@/types/api';

import { type ManualRefresh, useManualRefresh } from './useManualRefresh';
import { useProjectsQuery } from './useProjectsQuery';

interface ProjectsResult extends ManualRefresh {
  /** The displayed projects, newest first. */
  projects: Project[] | undefined;
  error: Error | null;
}

function skipSubscription(): () => void {
  return noop;
}

/** Follows changes only while the screen is focused, so a tap in the wizard does not render the list beneath. */
export function useProjects(): ProjectsResult {
  const { sync } = useAccount();
  const { subscribe, getState } = sync.displayedProjects;
  const isFocused = useIsFocused();
  const projects = useSyncExternalStore(isFocused ? subscribe : skipSubscription, () => getState().projects);
  // Unlike `error`, `failureReason` clears when a refetch starts, so no stale error shows after a reconnect.
  const { failureReason: error, refetch } = useProjectsQuery();

  const syncProjects = useCallback(() => {
    sync.replay.retryRejectedCreates();
    return refetch();
  }, [refetch, sync]);

  return { projects, error, ...useManualRefresh(syncProjects) };
}
