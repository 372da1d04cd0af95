import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { COMPARISON_VIEW, INTERIOR_VIEW } from '@/config/graphics';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { getSelectionStatus } from '@/domain/cabinLayout/selection';
import { computePrintCrop, type PrintCrop } from '@/domain/images/printFraming';
import { isSupplied, listSurfaceChoices, type SurfaceChoice } from '@/domain/quotation/surfaceChoices';
import type { Material, PrintTransform } from '@/types/api';
import type { CabinDesign, CabinSize } from '@/types/design';
import type { DocumentContent } from '@/types/documentRecord';
import type { ImageRegion } from '@/types/documents';
import type { SnapshotView } from '@/types/graphics';
import type { Size } from '@/types/size';

/** The images that a document needs of one design. */
export interface ImageRequest extends Pick<DocumentContent, 'design' | 'company'> {
  view: SnapshotView;
  doorView?: SnapshotView;
  sampleFileIds: string[];
  printMaxSidePx: number;
}

// The interior view is taken through the front wall, so it does not show the doors.
const DOOR_VIEW: SnapshotView = { preset: 'entrance', width: 480, height: 720 };

// Even noise, which JPEG compresses worst, then leaves the PDF under 2 MB.
const PRINT_MAX_SIDE_PX = 900;
export const SAMPLE_MAX_SIDE_PX = 560;
export const SAMPLE_MAX_URI_LENGTH = 220_000;
export const LOGO_MAX_SIDE_PX = 480;
const PRINT_SWATCH_MAX_SIDE_PX = 160;

// The texture of any other material is nearly plain; its thumbnail adds the sheen that identifies it.
const FIGURED_MATERIALS: readonly Material[] = [
  'wood',
  'laminate',
  'polishedStone',
  'honedStone',
  'leather',
  'textile',
  'vinyl',
  'rubber',
];

/** Returns the image that represents a surface on the material board. */
export function getSampleFileId({ surface, option, swatch }: SurfaceChoice): string | null {
  const isCladding = surface === 'wall' || surface === 'floor';
  return isCladding && option && FIGURED_MATERIALS.includes(option.material)
    ? option.textureFileId
    : (swatch?.fileId ?? null);
}

/** Returns the cover's picture of the doors, which a design without new doors does not have. */
export function getDoorView({ door }: CabinDesign): SnapshotView | undefined {
  return getSelectionStatus(door) === 'selected' ? DOOR_VIEW : undefined;
}

export function buildIssueSetImageRequest({ design, company }: DocumentContent): ImageRequest {
  const fileIds = [
    ...listSurfaceChoices(design).filter(isSupplied).map(getSampleFileId),
    design.trimFinish?.thumbnailFileId,
  ];
  return {
    design,
    company,
    view: INTERIOR_VIEW,
    doorView: getDoorView(design),
    sampleFileIds: uniq(compact(fileIds)),
    printMaxSidePx: PRINT_MAX_SIDE_PX,
  };
}

export function buildProposalImageRequest({ design, company }: DocumentContent): ImageRequest {
  const fileIds = listSurfaceChoices(design).map(({ swatch }) => swatch?.fileId);
  return {
    design,
    company,
    view: COMPARISON_VIEW,
    sampleFileIds: uniq(compact(fileIds)),
    printMaxSidePx: PRINT_SWATCH_MAX_SIDE_PX,
  };
}

/** Returns the middle of a texture whose file is too large. Unlike downscaling, cropping keeps its grain sharp. */
export function computeSampleRegion(imageSize: Size): ImageRegion {
  const width = Math.min(imageSize.width, SAMPLE_MAX_SIDE_PX);
  const height = Math.min(imageSize.height, SAMPLE_MAX_SIDE_PX);
  return {
    originX: Math.floor((imageSize.width - width) / 2),
    originY: Math.floor((imageSize.height - height) / 2),
    width,
    height,
    rotationDegrees: 0,
  };
}

/** Converts a crop of the rotated image to fractions of the image as it is stored. */
export function unrotateCrop(crop: PrintCrop): Omit<PrintCrop, 'rotationDegrees'> {
  let { x, y, width, height } = crop;
  for (let degrees = crop.rotationDegrees; degrees > 0; degrees -= 90) {
    [x, y, width, height] = [y, Math.max(0, 1 - x - width), height, width];
  }
  return { x, y, width, height };
}

/** Returns the whole pixels of `imageSize` that fill the ceiling panel. They never exceed the image. */
export function computePrintRegion(
  imageSize: Size,
  size: CabinSize,
  transform: PrintTransform | null,
): ImageRegion {
  const crop = computePrintCrop(imageSize, computePrintPanel(size), transform);
  const { x, y, width, height } = unrotateCrop(crop);
  return {
    originX: Math.floor(x * imageSize.width),
    originY: Math.floor(y * imageSize.height),
    width: Math.round(width * imageSize.width),
    height: Math.round(height * imageSize.height),
    rotationDegrees: crop.rotationDegrees,
  };
}
