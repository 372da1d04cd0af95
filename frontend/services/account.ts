import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { User, UserChanges } from '@/types/api';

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

export async function updateProfile(client: AxiosInstance, changes: UserChanges): Promise<User> {
  return parseResponse(await client.patch('/me', changes), userSchema);
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  assertNoContent(await client.delete('/me'));
}
