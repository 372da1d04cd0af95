import { type AxiosInstance, HttpStatusCode } from 'axios';
import { z } from 'zod';

import type {
  CatalogOptionChanges,
  DoorFinish,
  NewCatalogOption,
  NewDoorFinish,
  ProjectTemplate,
} from '@/types/api';
import type { DoorFinishChanges, NewTemplate, TemplateChanges } from '@/types/staffCatalog';

import { doorFinishSchema, templateSchema } from './catalogSchema';
import { getApiError } from './errors';
import { parseResponse } from './schemas';

/** Tests whether the server refused a code or name that is already in use. */
export function isDuplicateError(error: unknown): boolean {
  return getApiError(error)?.code === 'duplicate_value';
}

// A create request with a known `id` changes nothing and has status 200: the response to an earlier attempt
// was lost. The form may have been edited since, so each create function then sends its values as an update.

export async function createCatalogOption(
  client: AxiosInstance,
  { id, surface, ...values }: NewCatalogOption & { id: string },
): Promise<void> {
  const { status } = await client.post('/staff/catalog', { id, surface, ...values });
  if (status === HttpStatusCode.Ok) {
    await updateCatalogOption(client, id, values);
  }
}

export async function updateCatalogOption(
  client: AxiosInstance,
  optionId: string,
  changes: CatalogOptionChanges,
): Promise<void> {
  await client.patch(`/staff/catalog/${optionId}`, changes);
}

/** A null `beforeOptionId` moves the option to the end. */
export async function moveCatalogOption(
  client: AxiosInstance,
  optionId: string,
  beforeOptionId: string | null,
): Promise<void> {
  await client.put(`/staff/catalog/${optionId}/position`, { beforeOptionId });
}

export async function fetchTextureColor(client: AxiosInstance, fileId: string): Promise<string> {
  const response = await client.get(`/staff/textures/${fileId}/color`);
  return parseResponse(response, z.object({ baseColor: z.string() })).baseColor;
}

/** Returns the stored name, which is the first attempt's: a finish cannot be renamed. */
export async function createDoorFinish(
  client: AxiosInstance,
  { id, name, ...values }: NewDoorFinish & { id: string },
): Promise<DoorFinish['name']> {
  const response = await client.post('/staff/door-finishes', { id, name, ...values });
  if (response.status === HttpStatusCode.Ok) {
    await updateDoorFinish(client, id, values);
  }
  return parseResponse(response, doorFinishSchema).name;
}

export async function updateDoorFinish(
  client: AxiosInstance,
  finishId: string,
  changes: DoorFinishChanges,
): Promise<void> {
  await client.patch(`/staff/door-finishes/${finishId}`, changes);
}

/** Includes the templates that are retired or hidden. */
export async function fetchTemplates(client: AxiosInstance): Promise<ProjectTemplate[]> {
  const response = await client.get('/staff/templates');
  return parseResponse(response, z.object({ items: z.array(templateSchema) })).items;
}

export async function createTemplate(
  client: AxiosInstance,
  { id, projectId, ...values }: NewTemplate,
): Promise<void> {
  const { status } = await client.post('/staff/templates', { id, projectId, ...values });
  if (status === HttpStatusCode.Ok) {
    await updateTemplate(client, id, values);
  }
}

export async function updateTemplate(
  client: AxiosInstance,
  templateId: string,
  changes: TemplateChanges,
): Promise<void> {
  await client.patch(`/staff/templates/${templateId}`, changes);
}
