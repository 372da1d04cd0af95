import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { AuthSession } from '@/types/api';

import { API_URL, APP_URL } from './environment';

// The key in dev/app/standIns/browserStorage.ts.
const SESSION_STORAGE_KEY = 'session.v1';

/** Returns a number without an account, so that tests share no data. The dev server sends no SMS. */
export function generatePhoneNumber(): string {
  return `+1202${randomInt(2_000_000, 10_000_000)}`;
}

export async function readSignInCode(phone: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/sms?${new URLSearchParams({ phone })}`);
  const { text } = await response.json();
  return text.match(/\d{6}/)[0];
}

export async function requestSignInCode(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter your code')).toBeVisible();
}

/** Signs in on the open sign-in screen. */
export async function signInThroughScreens(page: Page, phone: string): Promise<AuthSession> {
  await requestSignInCode(page, phone);
  const verifyResponse = page.waitForResponse(`${API_URL}/auth/verify`);
  await page.getByLabel('Six-digit code').fill(await readSignInCode(phone));
  await expect(page.getByRole('heading', { name: 'My Projects' })).toBeVisible();
  return (await verifyResponse).json();
}

/** Returns a session for direct API calls, without changing who is signed in on the page. */
export async function createSession({ request }: Page, phone = generatePhoneNumber()): Promise<AuthSession> {
  await request.post(`${API_URL}/auth/request-code`, { data: { phone }, failOnStatusCode: true });
  const data = { phone, code: await readSignInCode(phone) };
  return (await request.post(`${API_URL}/auth/verify`, { data, failOnStatusCode: true })).json();
}

/** Starts the app with `session` in its storage, and waits for My Projects. */
export async function openApp(page: Page, session: AuthSession): Promise<void> {
  const initScript = await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: SESSION_STORAGE_KEY,
    value: JSON.stringify(session),
  });
  await page.goto(APP_URL);
  // A reload must keep the tokens that the app has rotated or removed since.
  await initScript.dispose();
  await expect(page.getByRole('heading', { name: 'My Projects' })).toBeVisible();
}

/** Opens the app signed in as `phone`. Returns the session for direct API calls. */
export async function signIn(page: Page, phone?: string): Promise<AuthSession> {
  const session = await createSession(page, phone);
  await openApp(page, session);
  return session;
}
