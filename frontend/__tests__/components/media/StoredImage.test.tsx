import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setOffline } from '@/__tests__/support/network';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { StoredImage } from '@/components/media/StoredImage';

const element = <StoredImage fileId="file-1" placeholderColor="#8A8D91" accessibilityLabel="Walnut" />;

test("displays the account's cached file and bypasses the shared disk cache", async () => {
  await renderSignedIn(element);

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: 'file:///images/user-1/file-1.jpg' },
    cachePolicy: 'memory',
    recyclingKey: 'file-1',
  });
});

test('shows the placeholder color while the file is unavailable', async () => {
  await setOffline(true);

  await renderSignedIn(element);

  expect(screen.getByRole('img', { name: 'Walnut' })).toHaveStyle({ backgroundColor: '#8A8D91' });
  expect(screen.getByRole('img', { name: 'Walnut' })).toBeEmptyElement();
});

test('loads an unavailable file after a reconnect', async () => {
  await setOffline(true);
  await renderSignedIn(element);

  await setOffline(false);

  expect(screen.getByRole('img', { name: 'Walnut' })).not.toBeEmptyElement();
});
