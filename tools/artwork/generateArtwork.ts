/** Renders the app's artwork and the starter templates' thumbnails. */
import path from 'node:path';

import { withCabinRenderer } from './cabinRenderer';
import { MARBLE_CABIN, STEEL_CABIN, WALNUT_CABIN } from './sampleCabins';
import { createDesign, REPOSITORY_DIRECTORY, starterTemplates } from './starterCatalog';
import type { RenderRequest } from './types';

const ARTWORK_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/assets/artwork');
const SIGN_IN_VIEW = { preset: 'inside', width: 900, height: 1300 } as const;
const CARD_VIEW = { preset: 'corner', width: 480, height: 640 } as const;
const THUMBNAIL_VIEW = { preset: 'corner', width: 360, height: 480 } as const;
const JPEG_QUALITY = 86;

/** By output path, absolute or relative to ARTWORK_DIRECTORY. */
const REQUESTS: [string, RenderRequest][] = [
  ['sign-in.jpg', { ...SIGN_IN_VIEW, design: createDesign(WALNUT_CABIN) }],
  ['cabin-steel.jpg', { ...CARD_VIEW, design: createDesign(STEEL_CABIN) }],
  ['cabin-walnut.jpg', { ...CARD_VIEW, design: createDesign(WALNUT_CABIN) }],
  ['cabin-marble.jpg', { ...CARD_VIEW, design: createDesign(MARBLE_CABIN) }],
  ...starterTemplates.map(({ thumbnailPath, values }): [string, RenderRequest] => [
    thumbnailPath,
    { ...THUMBNAIL_VIEW, design: createDesign(values) },
  ]),
];

void withCabinRenderer(async (renderCabin) => {
  for (const [filePath, request] of REQUESTS) {
    const outputPath = path.resolve(ARTWORK_DIRECTORY, filePath);
    const image = await renderCabin(request);
    await image.jpeg({ quality: JPEG_QUALITY }).toFile(outputPath);
    console.log(path.relative(REPOSITORY_DIRECTORY, outputPath));
  }
});
