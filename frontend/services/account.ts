import type { AxiosInstance } from 'axios';

import type { User } from '@/types/api';

import { assertNoContent } from './httpClient';

export async function updateDisplayName(client: AxiosInstance, displayName: string | null): Promise<User> {
  return (await client.patch<User>('/me', { displayName })).data;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  assertNoContent(await client.delete('/me'));
}
