import { fireEventAsync, screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { renderDetails } from '@/__tests__/support/renderDetails';

test.each([
  ['Bed lift, 1600 kg', { cabinWidthMm: 1400, cabinDepthMm: 2400, doorWidthMm: 1300, doorHeightMm: 2100 }],
  [`US hospital, 5'-8" × 9'-0"`, { cabinWidthMm: 1727, cabinDepthMm: 2743, doorWidthMm: 1219 }],
])('the preset %s is saved exactly while sizes show in inches', async (name, expected) => {
  const { saveDetails } = await renderDetails({ units: 'inches' });

  await chooseOption(name);

  expect(await saveDetails()).toMatchObject(expected);
});

test('feet, inches and a fraction are entered without a quote or a slash', async () => {
  const { saveDetails } = await renderDetails({ units: 'inches' });

  await fillField('Width, feet', '5');
  await fireEventAsync(screen.getByLabelText('Width, inches'), 'focus');
  await fillField('Width, inches', '3');
  await pressButton('1/2 inch');

  expect((await saveDetails()).cabinWidthMm).toBe(1613);
});

test('a typed length is converted when the units change', async () => {
  await renderDetails();
  await fillField('Width', '1,600');

  await chooseOption('ft, in');

  expect(screen.getByLabelText('Width, feet')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Width, inches')).toHaveDisplayValue('3');
});

describe('a cabin too narrow for its door', () => {
  const DOOR_ERROR = 'Enter 550 to 800 mm to fit this cabin.';

  beforeEach(async () => {
    await renderDetails({ doorWidthMm: 1000 });
    await fillField('Width', '900');
  });

  test('is not reported while the width is being typed', () => {
    expect(screen.queryByText(DOOR_ERROR)).toBeNull();
  });

  test.each([
    ['Width', '1200'],
    ['Door width', '700'],
  ])('is reported on leaving the field, until %s is %s', async (label, text) => {
    await fireEventAsync(screen.getByLabelText('Width'), 'blur');
    expect(screen.getByText(DOOR_ERROR)).toBeOnTheScreen();

    await fillField(label, text);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test("the checklist's standard and fixes are saved with the draft", async () => {
  const { saveDetails } = await renderDetails({ doorWidthMm: 700, accessibilityStandard: 'ada' });
  await pressButton(/ADA checklist/);

  await chooseOption('EN 81-70');
  await pressButton('Widen door');
  await pressButton('Move to right');
  await pressButton('Dismiss');

  expect(await saveDetails()).toMatchObject({
    accessibilityStandard: 'en8170',
    doorWidthMm: 900,
    controlPanelSide: 'right',
  });
});
