import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { AuthSession } from '@/types/api';

import { API_URL, APP_URL } from './environment';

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

/** Opens the app and signs in through its screens. Returns the session for direct API calls. */
export async function signIn(page: Page, phone = generatePhoneNumber()): Promise<AuthSession> {
  await page.goto(APP_URL);
  await requestSignInCode(page, phone);
  const verifyResponse = page.waitForResponse(`${API_URL}/auth/verify`);
  await page.getByLabel('Six-digit code').fill(await readSignInCode(phone));
  await expect(page.getByRole('heading', { name: 'My Projects' })).toBeVisible();
  return (await verifyResponse).json();
}
