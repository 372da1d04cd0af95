import type { ProjectTemplate } from '@/types/api';

import { ALL_SURFACES } from './factories';

/** Builds a template from the options of `buildCatalog()`. */
export function buildTemplate(overrides: Partial<ProjectTemplate> = {}): ProjectTemplate {
  return {
    ...ALL_SURFACES,
    id: 'template-1',
    name: 'Boardroom',
    thumbnailFileId: 'template-thumbnail',
    rearWallOptionId: 'wall-2',
    ...overrides,
  };
}
