import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderSignedOut } from '@/__tests__/support/renderSignedOut';
import { advanceTime } from '@/__tests__/support/timers';

jest.useFakeTimers();

async function openCodeEntry() {
  const environment = await renderSignedOut();
  await fillField('Phone number', '+12025550123');
  await pressButton('Send code');
  return environment;
}

test('a pasted code is verified without a button press', async () => {
  const { server, adapters } = await openCodeEntry();

  await fillField('Six-digit code', '482 917');

  expect(server.findRequests('POST /auth/verify')[0].body).toEqual({ phone: '+12025550123', code: '482917' });
  expect(await adapters.storage.session.read()).toContain(server.user.id);
});

test('a code that autofill reports twice is verified once', async () => {
  const { server } = await openCodeEntry();
  const codeField = screen.getByLabelText('Six-digit code');

  await act(async () => {
    fireEvent.changeText(codeField, '482917');
    fireEvent.changeText(codeField, '482917');
  });

  expect(server.findRequests('POST /auth/verify')).toHaveLength(1);
});

test('a wrong code that is reported again costs no second attempt', async () => {
  const { server } = await openCodeEntry();
  server.on('POST /auth/verify', () => buildErrorResponse(400, 'code_invalid', { attemptsRemaining: 4 }));
  await fillField('Six-digit code', '482917');

  await fillField('Six-digit code', '482917482917');

  expect(server.findRequests('POST /auth/verify')).toHaveLength(1);
});

test.each([
  ['code_invalid', 3, "That code isn't right. 3 attempts left."],
  ['code_invalid', 1, "That code isn't right. 1 attempt left."],
  ['code_locked', 0, 'Too many wrong attempts. Request a new code.'],
  ['code_expired', null, 'That code has expired. Request a new one.'],
])('%s with attemptsRemaining %s shows "%s"', async (code, attemptsRemaining, expectedMessage) => {
  const { server } = await openCodeEntry();
  server.on('POST /auth/verify', () => buildErrorResponse(400, code, { attemptsRemaining }));

  await fillField('Six-digit code', '482917');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a locked code accepts no further input', async () => {
  const { server } = await openCodeEntry();
  server.on('POST /auth/verify', () => buildErrorResponse(400, 'code_locked'));
  await fillField('Six-digit code', '111111');

  await fillField('Six-digit code', '222222');

  expect(server.findRequests('POST /auth/verify')).toHaveLength(1);
});

test('resending clears a locked code and its error', async () => {
  const { server } = await openCodeEntry();
  server.once('POST /auth/verify', () => buildErrorResponse(400, 'code_locked'));
  await fillField('Six-digit code', '111111');
  await advanceTime(60_000);

  await pressButton('Resend code');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('resending is disabled for 60 seconds', async () => {
  await openCodeEntry();

  await advanceTime(59_000);

  expect(screen.getByRole('button', { name: 'Resend code in 0:01' })).toBeDisabled();
});

test('the resend timer counts the time during which timers were suspended', async () => {
  await openCodeEntry();

  jest.setSystemTime(Date.now() + 44_000);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Resend code in 0:15' })).toBeOnTheScreen();
});

test('a 429 response to a resend is explained with its wait time', async () => {
  const { server } = await openCodeEntry();
  server.on('POST /auth/request-code', () =>
    buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 600 }),
  );
  await advanceTime(60_000);

  await pressButton('Resend code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many requests/);
  expect(screen.getByRole('button', { name: 'Resend code in 10:00' })).toBeDisabled();
});

test('Retry sends the same code after a network failure', async () => {
  const { server } = await openCodeEntry();
  server.once('POST /auth/verify', failWithNetworkError);
  await fillField('Six-digit code', '482917');

  await pressButton('Retry');

  expect(server.findRequests('POST /auth/verify').map(({ body }) => body.code)).toEqual(['482917', '482917']);
});

test('Change returns to the entered number', async () => {
  await openCodeEntry();

  await pressButton('Change number');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('(202) 555-0123');
});
