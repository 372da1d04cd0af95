import { expect } from '@playwright/test';

import type { ScreenTours } from './types';
import { sendApiRequest } from '../support/api';
import { API_URL, APP_URL } from '../support/environment';
import { holdRequests } from '../support/heldRequests';
import { generatePhoneNumber, requestSignInCode, signIn } from '../support/signIn';
import { tapButton } from '../support/wizard';
import { enterWrongCode } from '../support/wrongCodes';

export const authTours: ScreenTours = {
  async 'phone sign-in'(page, captureState) {
    const phoneField = page.getByRole('textbox', { name: 'Phone number' });
    await page.goto(APP_URL);
    await expect(page.locator('img')).toHaveJSProperty('complete', true);
    await captureState('sign-in');

    await page.getByRole('button', { name: 'Country' }).click();
    await expect(page.getByRole('dialog').getByRole('radio', { name: 'Albania' })).toBeVisible();
    await captureState('sign-in-countries');
    await page.getByRole('searchbox').fill('Atlantis');
    await expect(page.getByText('No countries found')).toBeVisible();
    await captureState('sign-in-countries-no-results');
    await tapButton(page, 'Dismiss');
    await expect(phoneField).toBeFocused();

    await phoneField.fill('0740');
    await tapButton(page, 'Send code');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState('sign-in-invalid');

    // The dev server lifts the SMS limits.
    await page.route(`${API_URL}/auth/request-code`, (route) =>
      route.fulfill({
        status: 429,
        json: { code: 'rate_limited', message: 'SMS limit exceeded.', retryAfterSeconds: 600 },
      }),
    );
    await phoneField.fill('+1 202 555 0123');
    await tapButton(page, 'Send code');
    await expect(page.getByRole('button', { name: 'Try again in' })).toBeVisible();
    await captureState('sign-in-rate-limited');
  },

  async 'code entry'(page, captureState) {
    const phone = generatePhoneNumber();
    await page.goto(APP_URL);
    await requestSignInCode(page, phone);
    await captureState('code');

    const failRequests = await holdRequests(page, '/auth/verify');
    await page.getByLabel('Six-digit code').fill('482917');
    await expect(page.getByText('Checking your code')).toBeVisible();
    await captureState('code-verifying');
    await failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState('code-failed');

    for (const attemptsLeft of [4, 3, 2, 1, 0]) {
      await enterWrongCode(page, phone, attemptsLeft);
    }
    await captureState('code-locked');
  },

  async 'expired session'(page, captureState) {
    const session = await signIn(page);
    await sendApiRequest(session, 'POST', '/auth/logout');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await captureState('sign-in-expired');

    await page.reload();
    await expect(page.locator('img')).toHaveJSProperty('complete', true);
    await page.context().setOffline(true);
    await expect(page.getByText("You're offline.")).toBeVisible();
    await captureState('sign-in-offline');
  },
};
