import type { AxiosInstance } from 'axios';

import type { AuthSession, CodeDelivery } from '@/types/api';

import { authSessionSchema, parseResponse } from './schemas';

export async function requestCode(client: AxiosInstance, phone: string): Promise<CodeDelivery> {
  return (await client.post<CodeDelivery>('/auth/request-code', { phone })).data;
}

export async function verifyCode(client: AxiosInstance, phone: string, code: string): Promise<AuthSession> {
  return parseResponse(await client.post('/auth/verify', { phone, code }), authSessionSchema);
}

export async function refreshTokens(client: AxiosInstance, refreshToken: string): Promise<AuthSession> {
  return parseResponse(await client.post('/auth/refresh', { refreshToken }), authSessionSchema);
}

/** Refreshes first, because logout requires an unexpired access token. */
export async function revokeTokens(client: AxiosInstance, refreshToken: string): Promise<void> {
  const { accessToken } = await refreshTokens(client, refreshToken);
  await client.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${accessToken}` } });
}
