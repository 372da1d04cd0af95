import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';
import { readSignInCode, signIn } from './signIn';
import testLogins from '../../dev/testLogins.json';
import type { AuthSession } from '../../frontend/types/api';

/** Parallel tests replace each other's code for the one staff number, so this repeats until a code verifies. */
export async function createStaffSession({ request }: Page): Promise<AuthSession> {
  const phone = testLogins.staff;
  let responseBody = '';
  await expect(async () => {
    await request.post(`${API_URL}/auth/request-code`, { data: { phone } });
    const code = await readSignInCode(phone);
    const response = await request.post(`${API_URL}/auth/verify`, {
      data: { phone, code },
      failOnStatusCode: true,
    });
    responseBody = await response.text();
  }).toPass();
  return JSON.parse(responseBody);
}

export async function signInAsStaff(page: Page): Promise<AuthSession> {
  const session = await createStaffSession(page);
  await page.route(`${API_URL}/auth/verify`, (route) => route.fulfill({ json: session }), { times: 1 });
  return signIn(page, testLogins.staff);
}
