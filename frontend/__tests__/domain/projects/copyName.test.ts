import { createCopyName } from '@/domain/projects/copyName';

test.each([
  ['Lobby', ['Lobby'], 'Lobby copy'],
  ['Lobby', ['Lobby', 'Lobby copy'], 'Lobby copy 2'],
  ['Lobby copy', ['Lobby copy', 'Lobby copy 2'], 'Lobby copy 3'],
])('a copy of %j among %j is named %j', (name, existingNames, expected) => {
  expect(createCopyName(name, new Set(existingNames))).toBe(expected);
});

test('a long name keeps its ending', () => {
  const name = 'Wolverhampton Memorial Hospital, north wing passenger lift 2';

  expect(createCopyName(name, new Set())).toBe(
    'Wolverhampton Memorial Hosp…north wing passenger lift 2 copy',
  );
});

test('a name is shortened by code points', () => {
  expect(createCopyName('🛗'.repeat(60), new Set())).toBe(`${'🛗'.repeat(27)}…${'🛗'.repeat(27)} copy`);
});
