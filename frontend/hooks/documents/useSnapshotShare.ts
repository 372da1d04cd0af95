import { useState } from 'react';
import type { View } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';
import { assertAllTexturesLoaded } from '@/domain/images/missingImageError';
import { useSnapshotRenderer } from '@/hooks/scene/useSnapshotRenderer';
import { computeShareSize } from '@/scene/runtime/resolution';
import type { CabinDesign, LocalImage } from '@/types/design';
import type { ExportedFile } from '@/types/documents';
import type { SnapshotView } from '@/types/graphics';
import { buildFileName } from '@/utils/buildFileName';
import { applyTimeout } from '@/utils/promises';

import { useFileShare } from './useFileShare';

const DISPLAY_TIMEOUT_MS = 10_000;
const FAILURE_MESSAGES = {
  snapshot: "We couldn't make a 3D image on this phone. Try again, or export the PDF instead.",
};

/** The project or revision whose name a shared picture carries. */
export interface ShareSubject {
  id: string;
  name: string;
}

export interface CaptionRequest {
  image: LocalImage;
  /** Called with the view that holds the image and its caption, once both are displayed. */
  onDisplay: (view: View) => void;
}

interface SnapshotShare {
  /** Renders the cabin and opens the share sheet with the captioned image. A failure is shown as a toast. */
  shareSnapshot: (design: CabinDesign, view: SnapshotView) => void;
  isSharingSnapshot: boolean;
  /** The caller lays out the caption, because only native text views can shape every script. */
  captionRequest: CaptionRequest | null;
}

export function useSnapshotShare({ id, name }: ShareSubject): SnapshotShare {
  const { documents } = useAdapters();
  const renderSnapshots = useSnapshotRenderer();
  const { startShare, pendingShares } = useFileShare(FAILURE_MESSAGES);
  const [captionRequest, setCaptionRequest] = useState<CaptionRequest | null>(null);

  async function addCaption(image: LocalImage): Promise<string> {
    const displayedView = new Promise<View>((onDisplay) => setCaptionRequest({ image, onDisplay }));
    try {
      return await documents.captureView(
        await applyTimeout(displayedView, DISPLAY_TIMEOUT_MS, 'Caption layout'),
      );
    } finally {
      setCaptionRequest(null);
    }
  }

  async function buildFile(design: CabinDesign, view: SnapshotView): Promise<ExportedFile> {
    const sharedView = { ...view, ...computeShareSize(view) };
    const [snapshot] = await renderSnapshots(design, [sharedView], { lightsOn: design.lightsOn });
    if (!snapshot) {
      throw new Error(`renderSnapshots returned no image for preset "${view.preset}".`);
    }
    assertAllTexturesLoaded(snapshot);
    return { type: 'jpeg', dataUri: await addCaption(snapshot), fileName: buildFileName(name, 'jpg') };
  }

  return {
    shareSnapshot: (design, view) =>
      startShare({ format: 'snapshot', subjectId: id, buildFile: () => buildFile(design, view) }),
    isSharingSnapshot: pendingShares.length > 0,
    captionRequest,
  };
}
