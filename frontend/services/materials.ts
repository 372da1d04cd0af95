import { type AxiosInstance, HttpStatusCode } from 'axios';
import get from 'lodash/get';
import pickBy from 'lodash/pickBy';

import type { CatalogOption, MaterialChanges, NewMaterial } from '@/types/api';

import { materialListSchema, optionSchema } from './catalogSchema';
import { parseResponse } from './schemas';

/** Lists the user's own materials, oldest first. Removed ones are inactive. */
export async function fetchMaterials(client: AxiosInstance): Promise<CatalogOption[]> {
  return parseResponse(await client.get('/materials'), materialListSchema).items;
}

export async function updateMaterial(
  client: AxiosInstance,
  materialId: string,
  changes: MaterialChanges,
): Promise<CatalogOption> {
  return parseResponse(await client.patch(`/materials/${materialId}`, changes), optionSchema);
}

/** If an earlier attempt with the same `id` succeeded, this updates the values that have changed since. */
export async function createMaterial(client: AxiosInstance, values: NewMaterial): Promise<CatalogOption> {
  const response = await client.post('/materials', values);
  const material = parseResponse(response, optionSchema);
  if (response.status === HttpStatusCode.Created) {
    return material;
  }
  const changes = pickBy(values, (value, name) => value !== get(material, name));
  return updateMaterial(client, material.id, changes);
}

export async function removeMaterial(client: AxiosInstance, material: CatalogOption): Promise<CatalogOption> {
  await client.delete(`/materials/${material.id}`);
  return { ...material, active: false };
}
