import type { Page } from '@playwright/test';

import type { AuthSession } from '@/types/api';

import { API_URL } from './environment';
import { readSignInCode, signIn } from './signIn';
import testLogins from '../../dev/testLogins.json';

/** Returns a staff session for direct API calls, without changing who is signed in on the page. */
export async function createStaffSession({ request }: Page): Promise<AuthSession> {
  const phone = testLogins.staff;
  await request.post(`${API_URL}/auth/request-code`, { data: { phone }, failOnStatusCode: true });
  const data = { phone, code: await readSignInCode(phone) };
  return (await request.post(`${API_URL}/auth/verify`, { data, failOnStatusCode: true })).json();
}

export function signInAsStaff(page: Page): Promise<AuthSession> {
  return signIn(page, testLogins.staff);
}
