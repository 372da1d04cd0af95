import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { listCatalogEntries } from '@/domain/design/designParts';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { listPrintIds } from '@/domain/projects/projectPrints';
import type { Catalog, Project } from '@/types/api';

// An account can hold a thousand prints, which would delay the catalog's images for a long time.
const HIGH_PRIORITY_PRINT_COUNT = 5;

/** Lists the ids of the files that the app needs offline, in order of priority. `projects` is newest first. */
export function listOfflineFileIds(projects: Project[], catalog: Catalog): string[] {
  const finishesInUse = projects.flatMap((project) => listCatalogEntries(resolveDesign(project, catalog)));
  const availableFinishes = [...catalog.doorFinishes, ...catalog.options.filter(({ active }) => active)];
  const thumbnailOwners = [...finishesInUse, ...catalog.templates, ...availableFinishes];
  const printFileIds = uniq(projects.flatMap(listPrintIds));

  return uniq(
    compact([
      ...finishesInUse.map(({ textureFileId }) => textureFileId),
      ...printFileIds.slice(0, HIGH_PRIORITY_PRINT_COUNT),
      ...thumbnailOwners.map(({ thumbnailFileId }) => thumbnailFileId),
      ...availableFinishes.map(({ textureFileId }) => textureFileId),
      ...projects.map(({ thumbnailFileId }) => thumbnailFileId),
      ...printFileIds.slice(HIGH_PRIORITY_PRINT_COUNT),
    ]),
  );
}
