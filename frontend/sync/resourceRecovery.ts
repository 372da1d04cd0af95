import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import omit from 'lodash/omit';

import type { FileCache, StorageAdapter } from '@/adapters/storage/types';
import { isMaterialSurface, isOwnMaterial } from '@/domain/materials/ownMaterials';
import type { ProjectFieldName } from '@/domain/projects/projectFields';
import { listPrintIds } from '@/domain/projects/projectPrints';
import { listOwnFiles } from '@/domain/revisions/revisionContent';
import { CATALOG_QUERY_KEY } from '@/queries/queryClient';
import { fetchFileSizeBytes, uploadFile } from '@/services/files';
import { createMaterial } from '@/services/materials';
import type { Catalog, CatalogOption } from '@/types/api';
import type { ProjectChanges } from '@/types/design';
import type { OwnFile } from '@/types/files';
import type { RevisionContent } from '@/types/revisions';
import { createErrorLogger } from '@/utils/logger';

/** Sends this phone's copy of an image or an own material that the server lacks, under its original id. */
export interface ResourceRecovery {
  /** Resolves with undefined if the phone lacks the material's texture. */
  recoverMaterial: (material: CatalogOption) => Promise<CatalogOption | undefined>;
  /** Sends the print or own material that `values[field]` names. Resolves with false if the phone has no copy. */
  recoverReference(values: ProjectChanges, field: ProjectFieldName): Promise<boolean>;
  recoverRevisionFiles(content: RevisionContent): Promise<void>;
}

interface ResourceRecoveryDependencies {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  fileCache: FileCache;
  storage: Pick<StorageAdapter, 'createUploadPart'>;
}

const SERVER_ASSIGNED_FIELDS = [
  'ownerId',
  'category',
  'finishes',
  'sortOrder',
  'isPlainColor',
  'thumbnailFileId',
] as const;

export function createResourceRecovery(dependencies: ResourceRecoveryDependencies): ResourceRecovery {
  const { apiClient, queryClient, fileCache, storage } = dependencies;

  async function uploadCachedFile(file: OwnFile): Promise<boolean> {
    const image = await fileCache.find(file.id).catch(createErrorLogger('Cached image read'));
    if (image) {
      const filePart = await storage.createUploadPart({ uri: image.uri, mimeType: 'image/jpeg' });
      await uploadFile(apiClient, filePart, file);
    }
    return image !== undefined;
  }

  async function recoverMaterial(material: CatalogOption): Promise<CatalogOption | undefined> {
    const { surface } = material;
    const textureFileId = material.isPlainColor ? null : material.textureFileId;
    const isComplete =
      !textureFileId || (await uploadCachedFile({ id: textureFileId, purpose: 'materialTexture' }));
    return isComplete && isMaterialSurface(surface)
      ? createMaterial(apiClient, { ...omit(material, SERVER_ASSIGNED_FIELDS), surface, textureFileId })
      : undefined;
  }

  return {
    recoverMaterial,

    async recoverReference(values: ProjectChanges, field: ProjectFieldName): Promise<boolean> {
      const printId = listPrintIds(values).find((id) => id === values[field]);
      if (printId) {
        return uploadCachedFile({ id: printId, purpose: 'ceilingPrint' });
      }
      const catalog = queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);
      const material = catalog?.options.filter(isOwnMaterial).find(({ id }) => id === values[field]);
      return Boolean(material && (await recoverMaterial(material)));
    },

    async recoverRevisionFiles(content: RevisionContent): Promise<void> {
      for (const file of listOwnFiles(content)) {
        const isMissing = (await fetchFileSizeBytes(apiClient, file.id)) === undefined;
        if (isMissing) {
          await uploadCachedFile(file);
        }
      }
    },
  };
}
