import { useMutation, useMutationState } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { useAccount } from '@/contexts/AccountContext';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { MissingImageError } from '@/domain/images/missingImageError';
import { createCatalogQuery } from '@/queries/catalogQuery';
import { describeError } from '@/services/errors';
import type { Project } from '@/types/api';
import type { CabinDesign } from '@/types/design';
import { showToast } from '@/utils/showToast';

const SHARE_MUTATION_KEY = ['share'];
const MISSING_IMAGE_MESSAGE =
  "Some of this design's images aren't on your phone yet. Connect to the internet and try again.";

interface ProjectShareOptions {
  format: 'pdf' | 'jpeg';
  shareFile: (project: Project, design: CabinDesign) => Promise<void>;
  /** Shown when the file cannot be made or shared. */
  failureMessage: string;
}

interface ProjectShare {
  startShare: (project: Project) => void;
  /** Set until the share sheet closes, in every component that uses this hook with the same `format`. */
  sharingProjectId: string | null;
}

function describeShareError(error: unknown, fallbackMessage: string): string {
  if (error instanceof MissingImageError) {
    return MISSING_IMAGE_MESSAGE;
  }
  return isAxiosError(error) ? describeError(error) : fallbackMessage;
}

export function useProjectShare({ format, shareFile, failureMessage }: ProjectShareOptions): ProjectShare {
  const { apiClient, queryClient } = useAccount();
  const mutationKey = [...SHARE_MUTATION_KEY, format];
  const { mutate } = useMutation({
    mutationKey,
    async mutationFn(project: Project) {
      const catalog = await queryClient.ensureQueryData(createCatalogQuery(apiClient));
      await shareFile(project, resolveDesign(project, catalog));
    },
    onError: (error) => showToast(describeShareError(error, failureMessage), 'error'),
  });
  const [sharingProjectId = null] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => (mutation.state.variables as Project).id,
  });

  function startShare(project: Project): void {
    // Android rejects a second share while one is open. Unlike React state, this count changes synchronously.
    if (queryClient.isMutating({ mutationKey: SHARE_MUTATION_KEY }) === 0) {
      mutate(project);
    }
  }

  return { startShare, sharingProjectId };
}
