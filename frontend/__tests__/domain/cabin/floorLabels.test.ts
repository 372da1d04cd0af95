import { floorLabelsSchema } from '@/domain/cabin/floorLabels';

test.each([
  ['B, G, 1-5', 'B G 1 2 3 4 5'],
  ['b g 1 2', 'B G 1 2'],
  ['LG; G / 1\n2\t3 and 4.', 'LG G 1 2 3 4'],
  ['1 – 3', '1 2 3'],
  ['1 to 3', '1 2 3'],
  ['1…3', '1 2 3'],
  ['G-3', 'G 1 2 3'],
  ['B3-B1, G', 'B3 B2 B1 G'],
  ['−2 −1 0 1', '-2 -1 0 1'],
  ['-2-1', '-2 -1 0 1'],
  ['B-1, G', 'B-1 G'],
  ['08-10, 12A', '08 09 10 12A'],
  ['١، ٢', '1 2'],
])('%j is read as %s', (text, expected) => {
  expect(floorLabelsSchema.parse(text)).toEqual(expected.split(' '));
});

test('empty text leaves the labels unspecified', () => {
  expect(floorLabelsSchema.parse(' ')).toBeNull();
});

test('40 floors are accepted', () => {
  expect(floorLabelsSchema.parse('1-40')).toHaveLength(40);
});

test.each([
  ['G', 'Enter 2 to 40 floors.'],
  ['G, 1-40', 'Enter 2 to 40 floors.'],
  ['1-999 '.repeat(10_000), 'Enter 2 to 40 floors.'],
  ['1-3, 3', '“3” is there twice.'],
  ['Lobby, 1', '“LOBBY” is not a label'],
  ['B2-5', '“B2-5” is not a label'],
  ['B to 5', '“B to 5” is not a label'],
  ['G, 1- 5', '“1-” is not a label'],
  ['G, 1 to5', '“TO5” is not a label'],
  ['G, 0.5, 1', '“0.5” is not a label'],
  ['LG-3', '“LG-3” is not a label'],
  ['É, 1', '“É” is not a label'],
])('invalid text %# is refused with its cause', (text, expected) => {
  expect(floorLabelsSchema.safeParse(text).error.issues).toMatchObject([
    { message: expect.stringContaining(expected) },
  ]);
});
