import { buildRevision, buildRevisionContent } from '@/__tests__/support/revisionFactories';
import { buildHistory, buildNextRevision, getNextLetter } from '@/domain/revisions/revisionHistory';

function buildLetterHistory({ fetched = [], queued = [], serverCount = fetched.length }) {
  const items = fetched.map((letter) => buildRevision({ letter })).reverse();
  const list = { items, latest: items[0] ?? null, openTicketId: null };
  return buildHistory(
    list,
    queued.map((letter) => buildRevision({ letter })),
    serverCount,
  );
}

function buildNext(history, content = buildRevisionContent()) {
  const date = new Date(2027, 0, 9, 23, 59);
  return buildNextRevision(history, {
    id: 'revision-1',
    projectId: 'project-1',
    reason: 'export',
    content,
    date,
  });
}

test.each([
  [{}, 'A'],
  [{ fetched: ['A'], queued: ['B'] }, 'C'],
  [{ fetched: ['A', 'B', 'B'] }, 'C'],
  [{ fetched: ['Z'] }, 'AA'],
  [{ fetched: ['AZ'] }, 'BA'],
  [{ serverCount: 2 }, 'C'],
  [{ serverCount: 2, queued: ['C'] }, 'D'],
])('the letter after %j is %s', (letters, expectedLetter) => {
  expect(getNextLetter(buildLetterHistory(letters))).toBe(expectedLetter);
});

test('a revision that is both confirmed and still queued is listed once', () => {
  const revision = buildRevision();

  expect(
    buildHistory({ items: [revision], latest: revision, openTicketId: null }, [revision], 1).items,
  ).toHaveLength(1);
});

test('a revision names what changed', () => {
  const revision = buildNext(
    buildLetterHistory({ fetched: ['A'] }),
    buildRevisionContent({ floorOptionId: 'floor-2' }),
  );

  expect(revision.changes).toEqual(['Floors to Terrazzo']);
});

test("a revision is dated by the phone's calendar", () => {
  expect(buildNext(buildLetterHistory({})).issueDate).toBe('2027-01-09');
});

test('a revision records the three before it', () => {
  const { earlierRevisions } = buildNext(buildLetterHistory({ fetched: ['A', 'B', 'C'], queued: ['D'] }));

  expect(earlierRevisions.map(({ letter }) => letter)).toEqual(['D', 'C', 'B']);
});

test('revision 200 is the last', () => {
  expect(buildNext(buildLetterHistory({ serverCount: 199 })).letter).toBe('GR');
  expect(() => buildNext(buildLetterHistory({ serverCount: 200 }))).toThrow(/200 revisions/);
});

test('a queued revision with an earlier letter does not become the newest', () => {
  const confirmedRevision = buildRevision({ letter: 'B' });
  const list = { items: [confirmedRevision], latest: confirmedRevision, openTicketId: null };

  const history = buildHistory(list, [buildRevision({ letter: 'A' })], 1);

  expect(history).toMatchObject({ items: [{ letter: 'B' }, { letter: 'A' }], latest: confirmedRevision });
});
