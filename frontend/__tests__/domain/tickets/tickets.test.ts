import { ticketFormSchema } from '@/domain/tickets/tickets';

const VALID_VALUES = { type: 'Support', subject: 'Subject', description: 'A description', projectId: null };

test.each([
  ['subject', 2, false],
  ['subject', 3, true],
  ['subject', 100, true],
  ['subject', 101, false],
  ['description', 9, false],
  ['description', 10, true],
  ['description', 2000, true],
  ['description', 2001, false],
])('a %s of %i code points between spaces has validity %s', (field, length, isValid) => {
  const result = ticketFormSchema.safeParse({ ...VALID_VALUES, [field]: ` ${'🛗'.repeat(length)} ` });

  expect(result.success).toBe(isValid);
});
