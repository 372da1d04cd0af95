import { type AxiosInstance, HttpStatusCode } from 'axios';

import type { Catalog } from '@/types/api';

import { catalogSchema } from './catalogSchema';
import { parseResponse } from './schemas';

/** Returns `cachedCatalog` itself when the server has no newer revision. */
export async function fetchCatalog(client: AxiosInstance, cachedCatalog?: Catalog): Promise<Catalog> {
  const response = await client.get('/catalog', { params: { since: cachedCatalog?.revision } });
  return cachedCatalog && response.status === HttpStatusCode.NoContent
    ? cachedCatalog
    : parseResponse(response, catalogSchema);
}
