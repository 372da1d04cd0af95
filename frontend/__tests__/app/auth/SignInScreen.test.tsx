import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedOut } from '@/__tests__/support/renderSignedOut';
import { advanceTime } from '@/__tests__/support/timers';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
jest.useFakeTimers();

async function submitPhone(text = '07400 123456') {
  await fillField('Phone number', text);
  await pressButton('Send code');
}

async function reachRateLimit() {
  const { server } = await renderSignedOut();
  server.once('POST /auth/request-code', () =>
    buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 95 }),
  );
  await submitPhone();
}

test("the country defaults to the phone's region", async () => {
  await renderSignedOut();

  expect(screen.getByRole('button', { name: 'Country: United Kingdom, +44' })).toBeOnTheScreen();
});

test('a national number is sent in E.164 format and opens the code screen', async () => {
  const { server } = await renderSignedOut();

  await submitPhone('07400 123456');

  expect(server.findRequests('POST /auth/request-code')[0].body).toEqual({ phone: '+447400123456' });
  expect(screen.getByText('Sent to +44 7400 123456.')).toBeOnTheScreen();
});

test('a country found by search supplies the calling code', async () => {
  const { server } = await renderSignedOut();

  await pressButton(/^Country/);
  await fillField('Search countries', 'german');
  await chooseOption(/Germany/);
  await submitPhone('01512 3456789');

  expect(server.findRequests('POST /auth/request-code')[0].body).toEqual({ phone: '+4915123456789' });
});

test('a country search without matches says so', async () => {
  await renderSignedOut();

  await pressButton(/^Country/);
  await fillField('Search countries', 'Atlantis');

  expect(screen.getByText('No countries found')).toBeOnTheScreen();
});

test('an invalid number shows an error without a request', async () => {
  const { server } = await renderSignedOut();

  await submitPhone('0740');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a valid mobile number/);
  expect(server.findRequests('POST /auth/request-code')).toEqual([]);
});

test.each([
  [422, 'phone_invalid', /Enter a valid mobile number/],
  [422, 'phone_region_unsupported', /We can't send codes to this country/],
  [503, 'sms_unavailable', /We couldn't send the code/],
])('a %i %s response is explained', async (status, code, expectedMessage) => {
  const { server } = await renderSignedOut();
  server.on('POST /auth/request-code', () => buildErrorResponse(status, code));

  await submitPhone();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a 429 response disables the button and shows the wait time', async () => {
  await reachRateLimit();

  expect(screen.getByRole('button', { name: 'Try again in 1:35' })).toBeDisabled();
});

test('the button returns after the wait time', async () => {
  await reachRateLimit();

  await advanceTime(95_000);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test("another number does not inherit the first one's wait time", async () => {
  await reachRateLimit();

  await fillField('Phone number', '07400 654321');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('an earlier code can be entered during the wait time', async () => {
  await reachRateLimit();

  await pressButton('I already have a code');

  expect(screen.getByRole('button', { name: 'Resend code in 1:35' })).toBeOnTheScreen();
});

test('a request made offline says so once and keeps the number', async () => {
  await renderSignedOut();
  await setOffline(true);

  await submitPhone('07400 123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No code was sent/);
  expect(screen.getAllByText(/You're offline/)).toHaveLength(1);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('07400 123456');
});
