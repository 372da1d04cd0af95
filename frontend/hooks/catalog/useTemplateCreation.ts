import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import memoize from 'lodash/memoize';
import { useState } from 'react';

import type { TemplateValues } from '@/domain/catalog/templateRules';
import { useFileUploader } from '@/hooks/images/useFileUploader';
import { useSnapshotLoader } from '@/hooks/scene/useSnapshot';
import { createTemplate } from '@/services/staffCatalog';
import type { CabinDesign } from '@/types/design';
import type { SnapshotView } from '@/types/graphics';

import { useCatalogMutation } from './useCatalogMutation';

const THUMBNAIL_VIEW: SnapshotView = { preset: 'corner', width: 360, height: 480 };

type TemplateRequest = TemplateValues & { design: CabinDesign };

/** Renders the picture of a project that the server has, and saves the project as a template. */
export function useTemplateCreation(): UseMutationResult<void, Error, TemplateRequest> {
  const loadSnapshot = useSnapshotLoader();
  const uploadFile = useFileUploader();
  // A retry for the same project repeats the id, so a lost response creates no second template.
  const [getTemplateId] = useState(() => memoize((_projectId: string) => randomUUID()));

  return useCatalogMutation(async (client, { design, ...values }: TemplateRequest) => {
    const { uri, hasAllTextures } = await loadSnapshot(design, THUMBNAIL_VIEW);
    if (!hasAllTextures) {
      throw new Error(`A texture of project ${values.projectId} did not load.`);
    }
    const thumbnail = await uploadFile({ uri, mimeType: 'image/jpeg' }, { purpose: 'catalogTexture' });
    await createTemplate(client, {
      ...values,
      id: getTemplateId(values.projectId),
      thumbnailFileId: thumbnail.id,
    });
  });
}
