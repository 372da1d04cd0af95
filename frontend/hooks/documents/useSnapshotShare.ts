import { assertAllTexturesLoaded } from '@/domain/images/missingImageError';
import { useSnapshotLoader } from '@/hooks/scene/useSnapshot';
import type { Project } from '@/types/api';
import type { CabinDesign } from '@/types/design';
import type { ExportedFile } from '@/types/documents';
import { buildFileName } from '@/utils/buildFileName';

import { useFileShare } from './useFileShare';

const SHARED_VIEW = { preset: 'corner', width: 1080, height: 1350 } as const;
const FAILURE_MESSAGES = {
  snapshot: "We couldn't make a 3D image on this phone. Try again, or export the PDF instead.",
};

interface SnapshotShare {
  /** Renders the cabin and opens the share sheet with the image. A failure is shown as a toast. */
  shareSnapshot: (project: Pick<Project, 'id' | 'name'>, design: CabinDesign) => void;
  isSharingSnapshot: boolean;
}

export function useSnapshotShare(): SnapshotShare {
  const loadSnapshot = useSnapshotLoader();
  const { startShare, pendingShares } = useFileShare(FAILURE_MESSAGES);

  async function buildFile(name: string, design: CabinDesign): Promise<ExportedFile> {
    const snapshot = await loadSnapshot(design, SHARED_VIEW);
    assertAllTexturesLoaded(snapshot);
    return { type: 'jpeg', dataUri: snapshot.uri, fileName: buildFileName(name, 'jpg') };
  }

  return {
    shareSnapshot: ({ id, name }, design) =>
      startShare({ format: 'snapshot', subjectId: id, buildFile: () => buildFile(name, design) }),
    isSharingSnapshot: pendingShares.length > 0,
  };
}
