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
  const usedEntries = projects.flatMap((project) => listCatalogEntries(resolveDesign(project, catalog)));
  const availableEntries = [...catalog.doorFinishes, ...catalog.options.filter(({ active }) => active)];
  const thumbnailOwners = [...usedEntries, ...catalog.templates, ...availableEntries];
  const printFileIds = uniq(projects.flatMap(listPrintIds));

  return uniq(
    compact([
      ...usedEntries.map(({ textureFileId }) => textureFileId),
      ...printFileIds.slice(0, HIGH_PRIORITY_PRINT_COUNT),
      ...thumbnailOwners.map(({ thumbnailFileId }) => thumbnailFileId),
      ...availableEntries.map(({ textureFileId }) => textureFileId),
      ...projects.map(({ thumbnailFileId }) => thumbnailFileId),
      ...printFileIds.slice(HIGH_PRIORITY_PRINT_COUNT),
    ]),
  );
}
