import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildProject, buildQueuedEdit, buildUser } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { chooseOption, fillField, pressButton, requestModalClose } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { loadPreferences, savePreference } from '@/services/preferences';
import { createEditStorage } from '@/sync/editStorage';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([{ regionCode: 'GB' }]);
});

const user = buildUser({ displayName: 'Studio North' });

async function submitDisplayName(displayName: string) {
  await pressButton('Edit name');
  await fillField('Display name', displayName);
  await pressButton('Save');
}

async function renderWithQueuedEdit() {
  const project = buildProject();
  const server = startFakeServer({ user, projects: [project] });
  server.on('PATCH /projects/:id', failWithNetworkError);
  await createEditStorage(user.id).save([buildQueuedEdit({ projectId: project.id })]);
  const { adapters } = await renderScreen('Tabs', ProfileScreen, { server });
  const fileCache = adapters.storage.openFileCache(user.id);
  await fileCache.save('print-1', 'file:///print.jpg');
  return { server, adapters, fileCache };
}

test('shows the name, the phone number and the version', async () => {
  await renderScreen('Tabs', ProfileScreen, { user });

  expect(screen.getByText('Studio North')).toBeVisible();
  expect(screen.getByText('+1 202 555 0123')).toBeVisible();
  expect(screen.getByText('Liftelier 1.2.3')).toBeVisible();
});

test.each([
  ['Appearance', 'Dark'],
  ['Units', 'Millimetres'],
  ['Units', 'Feet and inches'],
])('sets %s to %s', async (preference, choice) => {
  await renderScreen('Tabs', ProfileScreen);

  await pressButton(new RegExp(preference));
  await chooseOption(choice);

  expect(screen.getByRole('button', { name: new RegExp(preference) })).toHaveTextContent(new RegExp(choice));
});

describe('display name', () => {
  test('is saved trimmed and kept for the next start', async () => {
    const { adapters } = await renderScreen('Tabs', ProfileScreen, { user });

    await submitDisplayName('  Atelier Sud ');

    expect(screen.getByText('Atelier Sud')).toBeVisible();
    expect(await adapters.storage.session.read()).toContain('"displayName":"Atelier Sud"');
  });

  test('is removed when left blank', async () => {
    await renderScreen('Tabs', ProfileScreen, { user });

    await submitDisplayName('  ');

    expect(screen.getByRole('button', { name: 'Add your name' })).toBeVisible();
  });

  test('is refused above 60 characters without a request', async () => {
    const { server } = await renderScreen('Tabs', ProfileScreen, { user });

    await submitDisplayName('a'.repeat(61));

    expect(screen.getByText('Use 60 characters or fewer.')).toBeVisible();
    expect(server.findRequests('PATCH /me')).toEqual([]);
  });

  test('stays in its field when saving fails offline', async () => {
    await renderScreen('Tabs', ProfileScreen, { user });
    await setOffline(true);

    await submitDisplayName('Atelier Sud');

    expect(screen.getByText("You're offline. Check your connection and try again.")).toBeVisible();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Atelier Sud');
  });

  test("is not discarded by Android's back button without a question", async () => {
    await renderScreen('Tabs', ProfileScreen, { user });
    await pressButton('Edit name');
    await fillField('Display name', 'Draft name');

    await requestModalClose();

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('returns to the saved name after Cancel', async () => {
    await renderScreen('Tabs', ProfileScreen, { user });
    await submitDisplayName('Atelier Sud');
    await pressButton('Edit name');
    await fillField('Display name', 'Draft name');

    await pressButton('Cancel');
    await pressButton('Edit name');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Atelier Sud');
  });
});

describe('sign out', () => {
  test('shows no warning when every edit has synced', async () => {
    await renderScreen('Tabs', ProfileScreen);

    await pressButton('Sign out');

    expect(screen.getByText('Sign out?')).toBeVisible();
    expect(screen.queryByText(/synced yet/)).toBeNull();
  });

  test('warns about queued edits', async () => {
    await renderWithQueuedEdit();

    await pressButton('Sign out');

    expect(screen.getByText(/1 change hasn't synced yet/)).toBeVisible();
  });

  test('revokes and removes the tokens', async () => {
    const { server, adapters } = await renderScreen('Tabs', ProfileScreen);
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(server.findRequests('POST /auth/logout')).toHaveLength(1);
    expect(await adapters.storage.session.read()).toBeNull();
  });

  test('removes the cache and the files, and keeps the queue', async () => {
    const { fileCache } = await renderWithQueuedEdit();
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(await AsyncStorage.getAllKeys()).toEqual([
      expect.stringMatching(/^queue\//),
      'phoneNumber/user-1/v1',
    ]);
    expect(await fileCache.listKeys()).toEqual([]);
  });
});

describe('delete account', () => {
  test('names what is removed before sending anything', async () => {
    const { server } = await renderScreen('Tabs', ProfileScreen);

    await pressButton('Delete account');

    expect(screen.getByText(/projects, uploaded images and support tickets/)).toBeVisible();
    expect(server.findRequests('DELETE /me')).toEqual([]);
  });

  test('removes the tokens, the cache, the queue and the files', async () => {
    const { adapters, fileCache } = await renderWithQueuedEdit();
    await pressButton('Delete account');

    await pressButton('Delete account');

    expect(await adapters.storage.session.read()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await fileCache.listKeys()).toEqual([]);
  });

  test('keeps the queue and shows the error when the server fails', async () => {
    const { server } = await renderWithQueuedEdit();
    server.on('DELETE /me', () => buildErrorResponse(503, 'database_unavailable'));
    await pressButton('Delete account');

    await pressButton('Delete account');

    expect(screen.getByText(/having trouble right now/)).toBeVisible();
    expect((await createEditStorage(user.id).load()).edits).toHaveLength(1);
  });
});

describe('stored preferences', () => {
  test.each([
    ['US', 'inches'],
    ['IN', 'millimeters'],
    [null, 'millimeters'],
  ])('the region %s defaults to %s', async (regionCode, units) => {
    getLocales.mockReturnValue([{ regionCode }]);

    expect(await loadPreferences()).toEqual({ appearance: 'system', units });
  });

  test("saved units override the region's default", async () => {
    getLocales.mockReturnValue([{ regionCode: 'US' }]);

    await savePreference('units', 'millimeters');

    expect(await loadPreferences()).toMatchObject({ units: 'millimeters' });
  });
});
