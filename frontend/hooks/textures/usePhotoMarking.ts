import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { DEFAULT_CORNERS, listClockwiseCorners, type SampleCorners } from '@/domain/textures/sampleCorners';
import { getDefaultSettings } from '@/domain/textures/textureSettings';
import { type ImageUpload, useImageUpload } from '@/hooks/images/useImageUpload';
import { createTextureQuery } from '@/queries/textureQuery';
import type { PreparedImage } from '@/types/images';
import type { MarkedPhoto } from '@/types/textures';

export interface PhotoMarking {
  photo: PreparedImage | undefined;
  /** Starts the upload, which runs while the corners are marked. */
  choosePhoto: (photo: PreparedImage) => void;
  upload: ImageUpload;
  corners: SampleCorners;
  changeCorners: (corners: SampleCorners) => void;
  /** Submits the corners. It also retries a failed upload or submission. */
  confirmCorners: () => void;
  isConfirming: boolean;
  /** Defined from when the server accepts the corners until `resumeMarking`. */
  markedPhoto: MarkedPhoto | undefined;
  resumeMarking: () => void;
  error: Error | null;
}

/** The first step of a texture's preparation: a photo, and the sample's corners in it. */
export function usePhotoMarking(): PhotoMarking {
  const account = useAccount();
  const { units } = usePreferences();
  const [photo, setPhoto] = useState<PreparedImage>();
  const [photoFileId, setPhotoFileId] = useState<string>();
  const [corners, setCorners] = useState(DEFAULT_CORNERS);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const upload = useImageUpload({ purpose: 'materialPhoto', onUploaded: ({ id }) => setPhotoFileId(id) });

  const submittedPhoto =
    isSubmitted && photoFileId ? { photoFileId, corners: listClockwiseCorners(corners) } : undefined;
  // The default settings suit every sample, so the server can refuse only the corners.
  const firstTexture = useQuery(createTextureQuery(account, submittedPhoto, getDefaultSettings(units)));

  return {
    photo,
    choosePhoto(newPhoto) {
      setPhoto(newPhoto);
      setPhotoFileId(undefined);
      setCorners(DEFAULT_CORNERS);
      setIsSubmitted(false);
      upload.startUpload(newPhoto);
    },
    upload,
    corners,
    changeCorners(newCorners) {
      setCorners(newCorners);
      setIsSubmitted(false);
    },
    confirmCorners() {
      setIsSubmitted(true);
      if (upload.error) {
        upload.retryUpload();
      } else if (firstTexture.isError) {
        void firstTexture.refetch();
      }
    },
    isConfirming: isSubmitted && (upload.isUploading || firstTexture.isFetching),
    markedPhoto: firstTexture.isSuccess ? submittedPhoto : undefined,
    resumeMarking: () => setIsSubmitted(false),
    error: upload.error ?? firstTexture.error,
  };
}
