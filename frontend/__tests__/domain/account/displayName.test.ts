import { getInitials } from '@/domain/account/displayName';

test.each([
  ['Studio North', 'SN'],
  ['asha', 'A'],
  ['Fraser and Patel', 'FP'],
  ['E\u0301lise (Paris)', 'ÉP'],
  ['आशा मेहता', 'आम'],
  ['🛗', ''],
])('the initials of "%s" are "%s"', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
