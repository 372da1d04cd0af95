import type { AxiosInstance } from 'axios';

import type { CatalogOptionChanges, NewCatalogOption, NewDoorFinish } from '@/types/api';

export async function createCatalogOption(client: AxiosInstance, option: NewCatalogOption): Promise<void> {
  await client.post('/staff/catalog', option);
}

export async function updateCatalogOption(
  client: AxiosInstance,
  optionId: string,
  changes: CatalogOptionChanges,
): Promise<void> {
  await client.patch(`/staff/catalog/${optionId}`, changes);
}

export async function createDoorFinish(client: AxiosInstance, finish: NewDoorFinish): Promise<void> {
  await client.post('/staff/door-finishes', finish);
}
