import { useAdapters } from '@/contexts/AdaptersContext';
import { assertAllTexturesLoaded } from '@/domain/images/missingImageError';
import { useSnapshotRenderer } from '@/hooks/scene/useSnapshotRenderer';
import type { Project } from '@/types/api';
import { buildFileName } from '@/utils/buildFileName';

import { useProjectShare } from './useProjectShare';

const SHARED_VIEW = { preset: 'corner', width: 1080, height: 1350 } as const;

interface SnapshotShare {
  /** Renders the cabin and opens the share sheet with the image. A failure is shown as a toast. */
  shareSnapshot: (project: Project) => void;
  isSharingSnapshot: boolean;
}

export function useSnapshotShare(): SnapshotShare {
  const { documents } = useAdapters();
  const renderSnapshots = useSnapshotRenderer();

  const { startShare, sharingProjectId } = useProjectShare({
    format: 'jpeg',
    failureMessage: "We couldn't make a 3D image on this phone. Try again, or export the PDF instead.",
    async shareFile(project, design) {
      const [snapshot] = await renderSnapshots(design, [SHARED_VIEW]);
      if (!snapshot) {
        throw new Error(`renderSnapshots returned no image for project ${project.id}.`);
      }
      assertAllTexturesLoaded(snapshot);
      await documents.shareJpeg(snapshot.uri, buildFileName(project.name, 'jpg'));
    },
  });
  return { shareSnapshot: startShare, isSharingSnapshot: sharingProjectId !== null };
}
