import { TicketScreen } from '@/app/support/TicketScreen';

import { createFakeImages } from './imageFixtures';
import { fillField, pressButton } from './interactions';
import { renderScreen } from './renderSignedIn';
import { buildTicket, STAFF_USER, startTicketServer } from './ticketServer';

export function renderTicket(ticket = buildTicket(), server = startTicketServer([ticket]), storage = {}) {
  const adapters = { images: createFakeImages(), storage };
  return renderScreen('Ticket', TicketScreen, { params: { ticketId: ticket.id }, server, adapters });
}

export function renderTicketAsStaff(ticket) {
  return renderTicket(ticket, startTicketServer([ticket], { user: STAFF_USER }));
}

export async function sendReply(text) {
  await fillField('Reply', text);
  await pressButton('Send reply');
}
