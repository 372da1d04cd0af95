import { createTextSchema } from '@/domain/textSchema';

test.each([
  ['whitespace', '\u00a0 Tower B\n', 'Tower B'],
  ['direction marks', '\u202aTower B\u202c \u200e', 'Tower B'],
  ['a zero-width space', '\u200b', ''],
  ['NUL', 'Tower\0 B', 'Tower B'],
  ['half of an emoji', 'Tower B \ud83d', 'Tower B'],
])('parsing removes %s', (_, text, expectedText) => {
  expect(createTextSchema(60).parse(text)).toBe(expectedText);
});

test.each(['A', 'Tower 🛗', 'Line 1\nLine 2', 'می\u200cروم'])('parsing keeps "%s"', (text) => {
  expect(createTextSchema(60).parse(text)).toBe(text);
});
