import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './signIn';

/** Enters a code that differs from the real one and from every other attempt, and waits for its refusal. */
export async function enterWrongCode(page: Page, phone: string, expectedAttemptsLeft: number): Promise<void> {
  const wrongCode = (Number(await readSignInCode(phone)) + expectedAttemptsLeft + 1) % 1_000_000;
  await page.getByLabel('Six-digit code').fill(String(wrongCode).padStart(6, '0'));
  await expect(page.getByRole('alert')).toContainText(
    expectedAttemptsLeft > 0 ? `${expectedAttemptsLeft} attempt` : 'Too many wrong attempts',
  );
}

export async function lockCode(page: Page, phone: string): Promise<void> {
  for (const attemptsLeft of [4, 3, 2, 1, 0]) {
    await enterWrongCode(page, phone, attemptsLeft);
  }
}
