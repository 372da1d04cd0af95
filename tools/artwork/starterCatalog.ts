import { readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveDesign } from '@/domain/design/resolveDesign';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import type { Catalog, CatalogOption, DoorFinish } from '@/types/api';
import type { CabinDesign, DesignValues } from '@/types/design';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const CATALOG_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend/src/liftelier/starter_catalog');

type StoredFields = 'id' | 'textureFileId' | 'thumbnailFileId';

interface CatalogFile {
  options: (Omit<CatalogOption, StoredFields | 'repeatMode'> & {
    texture: string;
    repeatMode?: CatalogOption['repeatMode'];
  })[];
  doorFinishes: (Omit<DoorFinish, StoredFields> & { texture?: string | null })[];
  templates: { name: string; thumbnail: string; design: Partial<DesignValues> }[];
}

const resolvePath = (relativePath: string): string => path.join(CATALOG_DIRECTORY, relativePath);
const catalogFile: CatalogFile = JSON.parse(readFileSync(resolvePath('catalog.json'), 'utf8'));

/** The server's starter catalog, with option codes as ids and image paths as file ids. */
export const starterCatalog: Catalog = {
  revision: 0,
  options: catalogFile.options.map((option) => ({
    ...option,
    id: option.code,
    repeatMode: option.repeatMode ?? 'natural',
    textureFileId: resolvePath(option.texture),
    thumbnailFileId: '',
  })),
  doorFinishes: catalogFile.doorFinishes.map((finish) => ({
    ...finish,
    id: finish.name,
    textureFileId: finish.texture ? resolvePath(finish.texture) : null,
    thumbnailFileId: '',
  })),
  templates: [],
};

export const starterTemplates = catalogFile.templates.map((template) => ({
  thumbnailPath: resolvePath(template.thumbnail),
  values: template.design,
}));

export function createDesign(values: Partial<DesignValues>): CabinDesign {
  return resolveDesign({ ...DEFAULT_DESIGN_VALUES, ...values }, starterCatalog);
}
