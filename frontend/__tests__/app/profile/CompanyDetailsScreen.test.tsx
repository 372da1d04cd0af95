import { screen } from '@testing-library/react-native';
import omit from 'lodash/omit';

import { buildUser } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { createFakeImages } from '@/__tests__/support/imageFixtures';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { CompanyDetailsScreen } from '@/app/profile/CompanyDetailsScreen';
import { COMPANY_FIELDS } from '@/domain/account/companyDetails';

jest.useFakeTimers();

function renderForm(user = buildUser()) {
  return renderScreen('CompanyDetails', CompanyDetailsScreen, {
    user,
    adapters: { images: createFakeImages() },
  });
}

test('Save sends the changed fields and the uploaded logo', async () => {
  const { server } = await renderForm();
  await fillField('Company name', ' Example Lifts ');
  await pressButton('Add logo');
  await pressButton(/Choose from gallery/);

  await pressButton('Save');

  expect(server.findRequests('PATCH /me')[0].body).toEqual({
    companyName: 'Example Lifts',
    logoFileId: 'file-1',
  });
});

test('an incomplete email address is a field error', async () => {
  await renderForm();
  await fillField('Email', 'studio@example');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('a failed save says so and keeps the text', async () => {
  const { server } = await renderForm();
  server.once('PATCH /me', failWithNetworkError);
  await fillField('Company name', 'Example Lifts');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Example Lifts');
});

test('a session stored before company details existed can save them', async () => {
  const { server } = await renderForm(omit(buildUser(), COMPANY_FIELDS));
  await fillField('Phone', '020 7946 0000');

  await pressButton('Save');

  expect(server.findRequests('PATCH /me')[0].body).toEqual({ companyPhone: '020 7946 0000' });
});
