import { buildProject } from '@/__tests__/support/factories';
import { jobFormSchema, matchesProjectQuery } from '@/domain/projects/jobDetails';

test.each([
  ['', null],
  [' 2 ', 2],
  ['02', 2],
  ['२', 2],
  ['99', 99],
])('a cabin count of "%s" is %s', (text, expectedCount) => {
  expect(jobFormSchema.shape.cabinCount.parse(text)).toBe(expectedCount);
});

test.each(['0', '100', '1.5', '-1', '1e1', 'two'])('a cabin count of "%s" is refused', (text) => {
  expect(jobFormSchema.shape.cabinCount.safeParse(text).error.issues[0].message).toMatch(/from 1 to 99/);
});

test.each([
  ['harbour', true],
  ['quay', true],
  ['lobby quay', true],
  ['clinic', false],
])('a search for "%s" matches: %s', (query, isExpectedMatch) => {
  const project = buildProject({ name: 'Lobby A', clientName: 'Harbour Ltd', siteAddress: '1 Example Quay' });

  expect(matchesProjectQuery(project, query)).toBe(isExpectedMatch);
});
