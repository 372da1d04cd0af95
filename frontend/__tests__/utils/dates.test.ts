import { formatRecentTime } from '@/utils/dates';

test.each([
  ['2027-01-08T09:38', 'today, 09:38'],
  ['2027-01-07T23:59', 'yesterday'],
  ['2026-12-18T12:00', '18 Dec 2026'],
])('on 8 January 2027, %s is "%s"', (time, expected) => {
  expect(formatRecentTime(time, new Date('2027-01-08T00:00'))).toBe(expected);
});
