import compact from 'lodash/compact';
import zipObject from 'lodash/zipObject';

import { useAdapters } from '@/contexts/AdaptersContext';
import {
  computePrintRegion,
  computeSampleRegion,
  type ImageRequest,
  LOGO_MAX_SIDE_PX,
  SAMPLE_MAX_SIDE_PX,
  SAMPLE_MAX_URI_LENGTH,
} from '@/documents/pdf/documentImages';
import type { DocumentImages, FramedPrintImage } from '@/documents/pdf/types';
import { assertAllTexturesLoaded, MissingImageError } from '@/domain/images/missingImageError';
import { useImageLoader } from '@/hooks/images/useImageLoader';
import { useSnapshotLoader } from '@/hooks/scene/useSnapshot';
import type { CeilingPrint, LocalImage } from '@/types/design';
import { createErrorLogger } from '@/utils/logger';

const NO_VIEW_WARNING = "That PDF has no 3D view, because this phone couldn't draw it.";
const MISSING_PICTURE_WARNING =
  "That PDF is missing a logo or material picture that isn't on your phone yet. Connect to the internet and export it again.";

interface LoadedImages {
  images: DocumentImages;
  /** Tells the user which pictures are missing. */
  warning: string | undefined;
}

interface DocumentImageLoader {
  /** Rejects with MissingImageError if the print or a texture of the 3D view cannot be loaded. */
  loadDocumentImages: (request: ImageRequest) => Promise<LoadedImages>;
  /** Returns the whole stored image as a JPEG `data:` URI, or rejects with MissingImageError. */
  loadWholePrint: (print: CeilingPrint) => Promise<string>;
}

export function useDocumentImageLoader(): DocumentImageLoader {
  const { documents } = useAdapters();
  const loadImage = useImageLoader();
  const loadSnapshot = useSnapshotLoader();

  function loadPrintImage({ fileId }: CeilingPrint): Promise<LocalImage> {
    return loadImage(fileId).catch((error: unknown) => {
      throw new MissingImageError(`Loading the print ${fileId} failed.`, { cause: error });
    });
  }

  async function loadFramedPrint({
    design: { print, size },
    printMaxSidePx,
  }: ImageRequest): Promise<FramedPrintImage | undefined> {
    if (!print) {
      return undefined;
    }
    const image = await loadPrintImage(print);
    const region = computePrintRegion(image, size, print.transform);
    return {
      storedSize: image,
      uri: await documents.encodeJpeg(image, { maxSidePx: printMaxSidePx, region }),
    };
  }

  /** The server stores every texture and thumbnail as a JPEG, so a small one needs no decoding. */
  async function loadSample(fileId: string): Promise<string> {
    const image = await loadImage(fileId);
    const storedUri = await documents.readJpeg(image);
    return storedUri.length <= SAMPLE_MAX_URI_LENGTH
      ? storedUri
      : documents.encodeJpeg(image, { maxSidePx: SAMPLE_MAX_SIDE_PX, region: computeSampleRegion(image) });
  }

  async function loadLogo(fileId: string | null): Promise<string | undefined> {
    return fileId
      ? documents.encodeJpeg(await loadImage(fileId), { maxSidePx: LOGO_MAX_SIDE_PX })
      : undefined;
  }

  async function loadDocumentImages(request: ImageRequest): Promise<LoadedImages> {
    const { design, company, view, doorView, sampleFileIds } = request;
    const [snapshots, print, logoUri, sampleUris] = await Promise.all([
      Promise.all([loadSnapshot(design, view), doorView && loadSnapshot(design, doorView)]).catch(
        createErrorLogger('Document view rendering'),
      ),
      loadFramedPrint(request),
      loadLogo(company.logoFileId).catch(createErrorLogger('Logo loading')),
      Promise.all(
        sampleFileIds.map((fileId) => loadSample(fileId).catch(createErrorLogger('Sample loading'))),
      ),
    ]);
    compact(snapshots).forEach(assertAllTexturesLoaded);
    const [snapshot, doorSnapshot] = snapshots ?? [];
    const isPictureMissing = sampleUris.includes(undefined) || (company.logoFileId !== null && !logoUri);
    const pictureWarning = isPictureMissing ? MISSING_PICTURE_WARNING : undefined;
    return {
      images: {
        viewUri: snapshot?.uri,
        doorViewUri: doorSnapshot?.uri,
        print,
        logoUri,
        sampleUrisByFileId: zipObject(sampleFileIds, sampleUris),
      },
      warning: snapshot ? pictureWarning : NO_VIEW_WARNING,
    };
  }

  return {
    loadDocumentImages,
    loadWholePrint: async (print) =>
      documents.encodeJpeg(await loadPrintImage(print), { maxSidePx: Infinity }),
  };
}
