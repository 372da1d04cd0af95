import zipObject from 'lodash/zipObject';

import { useAdapters } from '@/contexts/AdaptersContext';
import { assertAllTexturesLoaded, MissingImageError } from '@/domain/images/missingImageError';
import { useImageLoader } from '@/hooks/images/useImageLoader';
import { useSnapshotRenderer } from '@/hooks/scene/useSnapshotRenderer';
import {
  computePrintRegion,
  listDocumentViews,
  listSwatchFileIds,
  PRINT_MAX_SIDE_PX,
  SWATCH_MAX_SIDE_PX,
} from '@/pdf/documentImages';
import type { DocumentImages, FramedPrintImage } from '@/pdf/types';
import type { CabinDesign } from '@/types/design';
import type { PageSetup } from '@/types/documents';
import { createErrorLogger } from '@/utils/logger';

/**
 * Returns a function that gathers a PDF's images. It omits an unavailable swatch, and the views when there is
 * no GPU. It rejects with MissingImageError when the print or a view's texture cannot be loaded.
 */
export function useDocumentImageLoader(): (
  design: CabinDesign,
  pageSetup: PageSetup,
) => Promise<DocumentImages> {
  const { documents } = useAdapters();
  const loadImage = useImageLoader();
  const renderSnapshots = useSnapshotRenderer();

  async function loadSwatch(fileId: string): Promise<string> {
    return documents.encodeJpeg(await loadImage(fileId), { maxSidePx: SWATCH_MAX_SIDE_PX });
  }

  async function loadPrint({ print, size }: CabinDesign): Promise<FramedPrintImage | undefined> {
    if (!print) {
      return undefined;
    }
    const image = await loadImage(print.fileId).catch((error: unknown) => {
      throw new MissingImageError(`Loading the print ${print.fileId} failed.`, { cause: error });
    });
    const region = computePrintRegion(image, size, print.transform);
    return {
      region,
      uri: await documents.encodeJpeg(image, { maxSidePx: PRINT_MAX_SIDE_PX, region }),
      swatchUri: await documents.encodeJpeg(image, { maxSidePx: SWATCH_MAX_SIDE_PX, region }),
    };
  }

  return async (design, pageSetup) => {
    const swatchFileIds = listSwatchFileIds(design);
    const [views, print, swatchUris] = await Promise.all([
      renderSnapshots(design, listDocumentViews(pageSetup)).catch(() => []),
      loadPrint(design),
      Promise.all(
        swatchFileIds.map((fileId) => loadSwatch(fileId).catch(createErrorLogger('Swatch loading'))),
      ),
    ]);
    views.forEach(assertAllTexturesLoaded);
    return {
      viewUris: views.map((view) => view.uri),
      print,
      swatchUrisByFileId: zipObject(swatchFileIds, swatchUris),
    };
  };
}
