import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { buildProject } from '@/__tests__/support/factories';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { JobDetailsScreen } from '@/app/summary/JobDetailsScreen';

function renderForm() {
  const project = buildProject({ siteAddress: '1 Example Quay', landingDoorCount: 8 });
  return renderScreen('JobDetails', JobDetailsScreen, {
    params: { projectId: project.id },
    projects: [project],
  });
}

test('Save sends only the changed fields', async () => {
  const { server } = await renderForm();
  await fillField('Client', ' Harbour Ltd ');
  await fillField('Number of landing doors', '');

  await pressButton('Save');

  const [{ body }] = server.findRequests('PATCH /projects/:id');
  expect(body).toEqual({ clientName: 'Harbour Ltd', landingDoorCount: null, updatedAt: expect.any(String) });
});

test('an invalid count is a field error, and nothing is saved', async () => {
  const { server } = await renderForm();
  await fillField('Number of cabins', '0');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 99/);
  expect(server.findRequests('PATCH /projects/:id')).toEqual([]);
});

test('Save scrolls to the topmost field error', async () => {
  await renderForm();
  await fillField('Number of cabins', '0');
  await fillField('Number of landing doors', '1000');
  for (const errorTop of [512, 612]) {
    View.prototype.measureLayout.mockImplementationOnce((_content, reportPosition) =>
      reportPosition(0, errorTop, 288, 18),
    );
  }

  await pressButton('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400 });
});

test('leaving a changed form asks first', async () => {
  await renderForm();
  await fillField('Client', 'Harbour Ltd');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
