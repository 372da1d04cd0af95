import { editCode, formatWaitTime } from '@/domain/account/signInCodes';

test.each([
  ['a typed digit', '48', '482', '482'],
  ['a deletion', '482917', '48291', '48291'],
  ['a pasted code with a space', '', '482 917', '482917'],
  ['a pasted SMS', '', '482917 is your Liftelier code. It expires in 10 minutes.', '482917'],
  ['a pasted SMS with digits before the code', '', '[09:41] 482917 is your Liftelier code.', '482917'],
  ['a code pasted after typed digits', '11', '11482917', '482917'],
  ['a digit typed after a full code', '482917', '4829175', '5'],
  ['Devanagari digits', '', '४८२९१७', '482917'],
])('editCode applies %s', (_, previousCode, editedText, expectedCode) => {
  expect(editCode(previousCode, editedText)).toBe(expectedCode);
});

test.each([
  [7, '0:07'],
  [60, '1:00'],
  [3599, '59:59'],
  [7501, '2 h 6 min'],
])('formatWaitTime shows %i seconds as %s', (seconds, expectedText) => {
  expect(formatWaitTime(seconds)).toBe(expectedText);
});
