import { expect, type Locator, type Page } from '@playwright/test';

import type { AuthSession, NewTicket, TicketDetail } from '@/types/api';

import { sendApiRequest } from './api';
import { pickImage, type TestFile } from './images';
import { tapButton } from './wizard';

export function seedTicket(session: AuthSession, values: Partial<NewTicket> = {}): Promise<TicketDetail> {
  return sendApiRequest(session, 'POST', '/tickets', {
    type: 'FeatureRequest',
    subject: 'Fluted walnut wall panels',
    description: 'My client would like a fluted version of this walnut for the rear wall.',
    ...values,
  });
}

export async function openTab(page: Page, name: 'My Projects' | 'Support' | 'Staff'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export function getTicketRow(page: Page, subject: string): Locator {
  return page.getByRole('button', { name: subject });
}

export async function openTicket(page: Page, subject: string): Promise<void> {
  await getTicketRow(page, subject).click();
  await expect(page.getByTestId('ticket-summary')).toBeVisible();
}

export async function fillTicketForm(page: Page, subject: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('My client would like this for the rear wall.');
}

export async function attachImage(page: Page, file: TestFile): Promise<void> {
  await tapButton(page, 'Add image');
  await pickImage(page, file);
  await expect(page.getByText('Choose from gallery')).toBeHidden();
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Reply' }).fill(text);
  await tapButton(page, 'Send reply');
}
