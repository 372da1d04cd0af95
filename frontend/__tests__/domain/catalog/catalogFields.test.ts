import {
  createTextureWidthSchema,
  hexColorSchema,
  massSchema,
  thicknessSchema,
} from '@/domain/catalog/catalogFields';

const SCHEMAS = {
  color: hexColorSchema,
  mass: massSchema,
  thickness: thicknessSchema,
  'width in mm': createTextureWidthSchema('millimeters'),
  'width in inches': createTextureWidthSchema('inches'),
};

test.each([
  ['color', '#8A6A4B', '#8A6A4B'],
  ['color', ' 8a6a4b ', '#8A6A4B'],
  ['color', '#fa0', '#FFAA00'],
  ['mass', '9.5', 9.5],
  ['mass', '9,5', 9.5],
  ['mass', '٩٫٥', 9.5],
  ['mass', '500 kg/m²', 500],
  ['mass', ' ', null],
  ['thickness', '0,1', 0.1],
  ['thickness', '16 mm', 16],
  ['width in mm', '10', 10],
  ['width in mm', '10 m', 10_000],
  ['width in inches', '24', 610],
])('the %s "%s" is read as %p', (field, text, expectedValue) => {
  expect(SCHEMAS[field].parse(text)).toBe(expectedValue);
});

test.each([
  ['color', 'brown', 'Enter a hex colour, such as #8A6A4B.'],
  ['color', '#8A6A4', 'Enter a hex colour, such as #8A6A4B.'],
  ['mass', '-1', 'Enter one number, such as 9.5.'],
  ['mass', '9-12', 'Enter one number, such as 9.5.'],
  ['mass', '500.1', 'Enter 500 kg/m² or less.'],
  ['thickness', '0', 'Enter 0.1 mm or more.'],
  ['thickness', '1mm5', 'Enter one number, such as 9.5.'],
  ['thickness', '2 cm', 'Enter one number, such as 9.5.'],
  ['width in mm', '9 mm', 'Enter 10 to 10000 mm.'],
  ['width in mm', '10001', 'Enter 10 to 10000 mm.'],
  ['width in mm', '', 'Enter one length, such as 1100.'],
])('the %s "%s" is refused with "%s"', (field, text, expectedMessage) => {
  expect(SCHEMAS[field].safeParse(text).error.issues).toMatchObject([{ message: expectedMessage }]);
});
