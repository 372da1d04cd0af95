import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { User } from '@/types/api';

import { assertNoContent } from './httpClient';
import { parseResponse, userSchema } from './schemas';

const accountStatusSchema = z.object({ isDeleted: z.boolean() });

export async function fetchUser(client: AxiosInstance): Promise<User> {
  return parseResponse(await client.get('/me'), userSchema);
}

/** Needs no session. */
export async function fetchIsAccountDeleted(client: AxiosInstance, userId: string): Promise<boolean> {
  return parseResponse(await client.get(`/accounts/${userId}/status`), accountStatusSchema).isDeleted;
}

export async function updateDisplayName(client: AxiosInstance, displayName: string | null): Promise<User> {
  return (await client.patch<User>('/me', { displayName })).data;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  assertNoContent(await client.delete('/me'));
}
