import { screen } from '@testing-library/react-native';

import { buildDesign } from '@/__tests__/support/factories';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { MissingTextureNotice } from '@/components/cabin/MissingTextureNotice';
import { useStoredImage } from '@/hooks/images/useStoredImage';

const MESSAGE = "Your print hasn't loaded yet";
const design = buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } });

function LoadingCabin() {
  useStoredImage('print-1');
  return <MissingTextureNotice design={design} />;
}

test('says that a print has failed to load', async () => {
  await setOffline(true);

  await renderSignedIn(<LoadingCabin />);

  expect(screen.getByText(MESSAGE)).toBeVisible();
});

test('disappears once the print has loaded', async () => {
  await setOffline(true);
  await renderSignedIn(<LoadingCabin />);

  await setOffline(false);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
