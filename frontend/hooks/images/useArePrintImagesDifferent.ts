import { useQuery } from '@tanstack/react-query';
import uniq from 'lodash/uniq';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { CabinDesign } from '@/types/design';

import { useImageLoader } from './useImageLoader';

// Equal images give equal thumbnails, which spares reading megabytes into JavaScript strings.
const THUMBNAIL_SIDE_PX = 128;

/** Compares the designs' custom prints by content. Files that cannot be loaded count as different. */
export function useArePrintImagesDifferent(designs: CabinDesign[]): boolean {
  const { documents } = useAdapters();
  const loadImage = useImageLoader();
  const fileIds = uniq(designs.flatMap((design) => design.print?.fileId ?? []));

  async function encodeThumbnail(fileId: string): Promise<string> {
    return documents.encodeJpeg(await loadImage(fileId), { maxSidePx: THUMBNAIL_SIDE_PX });
  }

  const { data, isError } = useQuery({
    queryKey: ['printComparison', fileIds],
    queryFn: async () => uniq(await Promise.all(fileIds.map(encodeThumbnail))).length > 1,
    enabled: fileIds.length > 1,
    staleTime: Infinity,
  });
  return data ?? isError;
}
