import { useAdapters } from '@/contexts/AdaptersContext';
import { useImageLoader } from '@/hooks/images/useImageLoader';
import type { TextureSourceLoader } from '@/types/graphics';

export function useTextureSourceLoader(): TextureSourceLoader {
  const { graphics } = useAdapters();
  const loadImage = useImageLoader();
  return async (fileId) => graphics.loadTextureSource(await loadImage(fileId));
}
