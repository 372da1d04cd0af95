import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { sendApiRequest } from './support/api';
import { test } from './support/fixtures';
import { createTestFile, createTestImage } from './support/images';
import { signIn } from './support/signIn';
import { createStaffSession, signInAsStaff } from './support/staff';
import {
  attachImage,
  fillTicketForm,
  getTicketRow,
  openTab,
  openTicket,
  seedTicket,
  sendReply,
} from './support/tickets';
import { chooseOption, tapButton } from './support/wizard';

async function openSeededTicket(page) {
  const session = await signIn(page);
  const ticket = await seedTicket(session);
  await openTab(page, 'Support');
  await openTicket(page, ticket.subject);
  return { session, ticket };
}

test('check 11: a reply to a ticket that awaits the user reopens it, live in both browsers', async ({
  page,
  otherPage: staffPage,
}) => {
  // The staff queue also lists the tickets of other tests.
  const subject = `Fluted walnut ${randomUUID()}`;
  await signInAsStaff(staffPage);
  await openTab(staffPage, 'Staff');
  await signIn(page);
  await openTab(page, 'Support');

  await tapButton(page, 'New ticket');
  await chooseOption(page, 'Feature request');
  await fillTicketForm(page, subject);
  await tapButton(page, 'Send ticket');
  await openTicket(staffPage, subject);
  await expect(staffPage.getByTestId('ticket-summary')).toContainText('Feature request');

  await sendReply(staffPage, 'Should the ribs be 25 mm?');
  await tapButton(staffPage, 'Set status');
  await staffPage.getByRole('dialog').getByRole('radio', { name: 'Awaiting user' }).click();
  await expect(page.getByText('Should the ribs be 25 mm?')).toBeVisible();
  await expect(page.getByTestId('ticket-summary')).toContainText('Awaiting your reply');

  await sendReply(page, 'Yes, 25 mm.');
  await expect(staffPage.getByText('Yes, 25 mm.')).toBeVisible();
  await expect(staffPage.getByTestId('ticket-summary')).toContainText('Open');
  await expect(page.getByTestId('ticket-summary')).toContainText('Open');
});

test('a reply sent while the user was offline appears on reconnection', async ({ page, context }) => {
  const staffSession = await createStaffSession(page);
  const { ticket } = await openSeededTicket(page);
  await context.setOffline(true);
  await expect(page.getByText('Tickets need a connection.').filter({ visible: true })).toBeVisible();
  await sendApiRequest(staffSession, 'POST', `/tickets/${ticket.id}/messages`, { body: 'We can add that.' });

  await context.setOffline(false);

  await expect(page.getByText('We can add that.')).toBeVisible();
});

test('a double tap magnifies a full-screen image', async ({ page, viewport }) => {
  const image = page.getByRole('dialog').getByRole('img', { name: 'Image 1 of 1' });
  await openSeededTicket(page);
  await attachImage(page, await createTestFile('photo.jpg', createTestImage().jpeg()));
  await sendReply(page, 'Here is a photo.');
  await tapButton(page, 'View image 1 of 1');

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * viewport.width);
});

test('a long thread follows new replies', async ({ page }) => {
  const staffSession = await createStaffSession(page);
  const { ticket } = await openSeededTicket(page);

  for (let index = 1; index <= 20; index++) {
    await sendApiRequest(staffSession, 'POST', `/tickets/${ticket.id}/messages`, { body: `Update ${index}` });
  }

  await expect(page.getByText('Update 20')).toBeInViewport();
});

test('scrolling loads the tickets beyond the first page', async ({ page }) => {
  const session = await signIn(page);
  await seedTicket(session, { subject: 'Oldest ticket' });
  for (let index = 1; index <= 30; index++) {
    await seedTicket(session, { subject: `Ticket ${index}` });
  }
  await openTab(page, 'Support');
  await getTicketRow(page, 'Ticket 30').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getTicketRow(page, 'Oldest ticket').isVisible()).toBe(true);
  }).toPass();
});

test('a designer has no Staff tab', async ({ page }) => {
  await signIn(page);

  await expect(page.getByRole('tab')).toHaveText([/My Projects/, /Support/, /Profile/]);
});
