import { useCallback } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { TextureSourceLoader } from '@/types/graphics';

import { useImageLoader } from './useImageLoader';

export function useTextureSourceLoader(): TextureSourceLoader {
  const { graphics } = useAdapters();
  const loadImage = useImageLoader();
  return useCallback(
    async (fileId) => graphics.loadTextureSource(await loadImage(fileId)),
    [graphics, loadImage],
  );
}
