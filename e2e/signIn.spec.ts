import { expect } from '@playwright/test';

import { API_URL, APP_URL } from './support/environment';
import { test } from './support/fixtures';
import { generatePhoneNumber, readSignInCode, requestSignInCode } from './support/signIn';
import { tapButton } from './support/wizard';
import { enterWrongCode, lockCode } from './support/wrongCodes';

test('check 1: a new number and its code open the empty My Projects', async ({ page }) => {
  const phone = generatePhoneNumber();
  await page.goto(APP_URL);

  await requestSignInCode(page, phone);
  await page.keyboard.type(await readSignInCode(phone));

  await expect(page.getByRole('heading', { name: 'My Projects' })).toBeVisible();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('check 2: five wrong codes lock the code and ask for a new one', async ({ page }) => {
  const phone = generatePhoneNumber();
  await page.goto(APP_URL);
  await requestSignInCode(page, phone);

  await lockCode(page, phone);

  await expect(page.getByRole('alert')).toContainText('Too many wrong attempts. Request a new code.');
  const response = await page.request.post(`${API_URL}/auth/verify`, {
    data: { phone, code: await readSignInCode(phone) },
  });
  expect(await response.json()).toMatchObject({ code: 'code_locked' });
});

test('the correct code can be typed over a wrong one', async ({ page }) => {
  const phone = generatePhoneNumber();
  await page.goto(APP_URL);
  await requestSignInCode(page, phone);
  await enterWrongCode(page, phone, 4);

  await page.keyboard.type(await readSignInCode(phone));

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a number is formatted for the chosen country, and Backspace passes its brackets', async ({ page }) => {
  const phoneField = page.getByRole('textbox', { name: 'Phone number' });
  await page.goto(APP_URL);
  await tapButton(page, 'Country: United Kingdom, +44');
  await page.getByRole('searchbox').fill('usa');
  await page.getByRole('radio', { name: 'United States' }).click();
  await expect(phoneField).toBeFocused();
  await page.keyboard.type('202');
  await expect(phoneField).toHaveValue('(202)');

  await page.keyboard.press('Backspace');

  await expect(phoneField).toHaveValue('20');
});
