import { useMutation } from '@tanstack/react-query';

import { prepareImage } from '@/adapters/images/prepareImage';
import { useAdapters } from '@/contexts/AdaptersContext';
import { getImageProblem } from '@/domain/images/imageRules';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import type { ImageProblem, ImagePurpose, ImageSource, PreparedImage } from '@/types/images';

interface ImagePicker {
  /** Does nothing while offline or during another pick. `resetPicker` discards a pick in progress. */
  pickImage: (source: ImageSource, onPicked: (image: PreparedImage) => void) => void;
  resetPicker: () => void;
  /** The source whose picker is open or whose image is being prepared. */
  activeSource: ImageSource | undefined;
  problem: ImageProblem | undefined;
}

/** Picks one image, validates it and prepares it for upload. */
export function useImagePicker(purpose: ImagePurpose): ImagePicker {
  const { images } = useAdapters();
  const isOffline = useIsOffline();
  const pick = useMutation({
    async mutationFn(source: ImageSource): Promise<PreparedImage | null> {
      const file = await images.pickFile(source);
      return file && prepareImage(images, file, { source, purpose });
    },
  });

  const pickProblem = pick.isError ? getImageProblem(pick.error, pick.variables) : undefined;

  return {
    pickImage(source, onPicked) {
      if (!isOffline && !pick.isPending) {
        pick.mutate(source, { onSuccess: (image) => image && onPicked(image) });
      }
    },
    resetPicker: pick.reset,
    activeSource: pick.isPending ? pick.variables : undefined,
    problem: isOffline ? { code: 'offline' } : pickProblem,
  };
}
