import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { AuthSession, Project } from '@/types/api';

import type { ScreenTours } from './types';
import { sendApiRequest, seedCompleteProject } from '../support/api';
import { API_URL, REPOSITORY_DIRECTORY } from '../support/environment';
import { holdRequests } from '../support/heldRequests';
import { createTestFile } from '../support/images';
import { createSession, openApp } from '../support/signIn';
import { createStaffSession, signInAsStaff } from '../support/staff';
import {
  attachImage,
  fillTicketForm,
  getTicketRow,
  openTab,
  openTicket,
  seedTicket,
  sendReply,
} from '../support/tickets';
import { chooseOption, tapButton } from '../support/wizard';

const ARTWORK_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/assets/artwork');
const SUBJECT = 'Fluted walnut wall panels';
const STAFF_REPLY = 'We can add that. Should the ribs be 25 mm, like the fluted oak, or wider?';

const OLDER_TICKETS = [
  { type: 'Support', subject: 'Code arrived late', status: 'Closed' },
  {
    type: 'FeatureRequest',
    subject:
      'Show the cabin width, depth, height and door opening in feet and inches for our clients in Texas',
    status: 'Resolved',
  },
  { type: 'Support', subject: 'Print looks stretched in the PDF', status: 'InProgress' },
] as const;

async function attachArtwork(page: Page, fileName: string): Promise<void> {
  const artwork = sharp(path.join(ARTWORK_DIRECTORY, fileName));
  await attachImage(page, await createTestFile(fileName, artwork));
}

async function expectText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

/** Saves the seconds that software WebGL takes to render a thumbnail. */
async function seedThumbnail({ request }: Page, session: AuthSession, project: Project): Promise<void> {
  const buffer = await sharp(path.join(ARTWORK_DIRECTORY, 'cabin-walnut.jpg')).resize(300, 360).toBuffer();
  const response = await request.post(`${API_URL}/files`, {
    headers: { Authorization: `Bearer ${session.accessToken}` },
    multipart: {
      purpose: 'projectThumbnail',
      projectId: project.id,
      file: { name: 'thumbnail.jpg', mimeType: 'image/jpeg', buffer },
    },
    failOnStatusCode: true,
  });
  await sendApiRequest(session, 'PATCH', `/projects/${project.id}`, {
    thumbnailFileId: (await response.json()).id,
    updatedAt: new Date().toISOString(),
  });
}

async function signInWithCompleteProject(page: Page) {
  const session = await createSession(page);
  const project = await seedCompleteProject(session, { name: 'Lobby A' });
  await seedThumbnail(page, session, project);
  await openApp(page, session);
  return { session, project };
}

async function signInWithTickets(page: Page) {
  const { session, project } = await signInWithCompleteProject(page);
  const staffSession = await createStaffSession(page);
  for (const { status, ...values } of OLDER_TICKETS) {
    const { id } = await seedTicket(session, values);
    await sendApiRequest(staffSession, 'PATCH', `/tickets/${id}/status`, { status });
  }
  const ticket = await seedTicket(session, { subject: SUBJECT, projectId: project.id });
  await sendApiRequest(staffSession, 'POST', `/tickets/${ticket.id}/messages`, { body: STAFF_REPLY });
  await sendApiRequest(staffSession, 'PATCH', `/tickets/${ticket.id}/status`, { status: 'AwaitingUser' });
  return { session, project };
}

/** Removes the tickets of other tests from the staff queue. */
async function restrictQueueToOwner(page: Page, ownerId: string): Promise<void> {
  await page.route(`${API_URL}/staff/tickets*`, async (route) => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      json: { items: items.filter((ticket) => ticket.ownerId === ownerId), nextCursor: null },
    });
  });
}

export const supportTours: ScreenTours = {
  async 'first ticket'(page, captureState) {
    await signInWithCompleteProject(page);
    const failListRequest = await holdRequests(page, '/tickets');
    await openTab(page, 'Support');
    await expect(page.getByRole('progressbar', { name: 'Loading tickets' })).toBeVisible();
    await captureState('support-loading');
    await failListRequest();
    await expectText(page, "We couldn't load the tickets");
    await captureState('support-error');
    await tapButton(page, 'Retry');
    await expectText(page, 'No tickets yet');
    await captureState('support-empty');

    await tapButton(page, 'Open a ticket');
    await expectText(page, 'Send ticket');
    await captureState('new-ticket');
    await tapButton(page, 'Send ticket');
    await expectText(page, 'Use at least 3 characters.');
    await captureState('new-ticket-invalid');

    await chooseOption(page, 'Feature request');
    await fillTicketForm(page, SUBJECT);
    await tapButton(page, 'Linked project: No project');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState('new-ticket-projects');
    await page.getByRole('radio', { name: 'Lobby A' }).click();
    const firstUpload = page.waitForResponse(`${API_URL}/files`);
    await attachArtwork(page, 'cabin-walnut.jpg');
    await firstUpload;
    await expect(page.getByRole('progressbar', { name: 'Uploading image 1' })).toBeHidden();
    await page.reload();
    await openTab(page, 'Support');
    await expectText(page, 'No tickets yet');
    await captureState('support-unsent-ticket');
    await tapButton(page, 'Continue');
    const failUpload = await holdRequests(page, '/files');
    await attachArtwork(page, 'sign-in.jpg');
    await tapButton(page, 'Send ticket');
    await captureState('new-ticket-sending');
    await failUpload();
    await expectText(page, 'Retry');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await captureState('new-ticket-failed');

    await tapButton(page, 'Retry');
    await expect(page.getByRole('button', { name: 'View image' }).locator('img')).toHaveCount(2);
    await captureState('ticket-with-images');
    await tapButton(page, 'View image 1 of 2');
    await expect(page.getByRole('dialog').locator('img')).toBeVisible();
    await captureState('ticket-image-viewer');
  },

  async 'ticket thread'(page, captureState) {
    const { session, project } = await signInWithTickets(page);
    await openTab(page, 'Support');
    await expectText(page, 'Awaiting your reply');
    await expect(page.getByRole('tab', { name: 'Support, 1 unread' })).toBeVisible();
    await captureState('support');

    const failTicketRequest = await holdRequests(page, '/tickets/*');
    await getTicketRow(page, SUBJECT).click();
    await expect(page.getByRole('progressbar', { name: 'Loading the ticket' })).toBeVisible();
    await captureState('ticket-loading');
    await failTicketRequest();
    await expectText(page, "We couldn't load this ticket");
    await captureState('ticket-error');
    await tapButton(page, 'Retry');
    await expectText(page, STAFF_REPLY);
    await captureState('ticket');

    await attachArtwork(page, 'cabin-walnut.jpg');
    await page.context().setOffline(true);
    await sendReply(page, '25 mm, please. Here is the oak for comparison.');
    await expectText(page, 'Not sent.');
    await captureState('ticket-reply-offline');
    await page.context().setOffline(false);
    await page.getByRole('status').filter({ hasText: 'Not sent.' }).getByRole('button').click();
    await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('');

    await tapButton(page, 'Close ticket');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState('ticket-close');
    await page.getByRole('dialog').getByRole('button', { name: 'Close ticket' }).click();
    await expect(page.getByText('Close this ticket?')).toBeHidden();
    await sendApiRequest(session, 'DELETE', `/projects/${project.id}`);
    await expectText(page, 'Project deleted');
    await captureState('ticket-closed');

    await tapButton(page, 'Go back');
    await expect(page.getByRole('tab', { name: 'Support', exact: true })).toBeVisible();
    await page.context().setOffline(true);
    await expectText(page, 'Tickets need a connection.');
    await captureState('support-offline');
  },

  async 'staff queue'(page, captureState) {
    const { session } = await signInWithTickets(page);
    await sendApiRequest(session, 'PATCH', '/me', { displayName: 'Studio North' });
    await page.evaluate(() => localStorage.clear());
    await restrictQueueToOwner(page, session.user.id);
    await signInAsStaff(page);
    await openTab(page, 'Staff');
    await expectText(page, SUBJECT);
    await captureState('staff-queue');
    await chooseOption(page, 'Open');
    await expectText(page, 'No matching tickets');
    await captureState('staff-queue-no-results');

    await tapButton(page, 'Show all tickets');
    await openTicket(page, SUBJECT);
    await captureState('staff-ticket');
    await tapButton(page, 'Ticket actions');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState('staff-ticket-menu');
    await page.getByRole('dialog').getByRole('button', { name: 'Set status' }).click();
    await expect(page.getByRole('dialog', { name: 'Set status' })).toBeVisible();
    await captureState('staff-ticket-status');
    await tapButton(page, 'Dismiss');

    await page.getByRole('button', { name: 'View design' }).click();
    await expect(page.getByRole('img', { name: '3D view of the cabin' }).locator('img')).toBeVisible();
    await captureState('staff-ticket-project');
    await tapButton(page, 'Dismiss');

    await sendApiRequest(session, 'DELETE', '/me');
    await expectText(page, 'Ticket deleted');
    await captureState('staff-ticket-deleted');
    await tapButton(page, 'Back to tickets');
    await expectText(page, 'The queue is empty');
    await captureState('staff-queue-empty');
  },
};
