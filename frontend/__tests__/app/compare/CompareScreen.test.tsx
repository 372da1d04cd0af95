import { screen, waitFor } from '@testing-library/react-native';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { setFontScale } from '@/__tests__/support/fontScale';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { CompareScreen } from '@/app/compare/CompareScreen';

// Real timers would settle the pictures outside `act`.
jest.useFakeTimers();

function renderComparison(firstValues, secondValues, projectIds = ['first', 'second']) {
  const projects = [
    buildProject({ ...ALL_SURFACES, id: 'first', name: 'Lobby A', ...firstValues }),
    buildProject({ ...ALL_SURFACES, id: 'second', name: 'Lobby B', ...secondValues }),
    buildProject({ ...ALL_SURFACES, id: 'third', name: 'Lobby C', wallOptionId: 'wall-2' }),
  ];
  return renderScreen('Compare', CompareScreen, {
    params: { projectIds },
    projects,
  });
}

function hasColumns(label) {
  return screen.queryByLabelText(label) !== null;
}

test('shows both values of a row side by side', async () => {
  await renderComparison({}, { floorOptionId: 'floor-2' });

  expect(screen.getByLabelText('Floors')).toHaveTextContent(/Black marble.*Terrazzo/);
});

test('names the project of each value when large text stacks them', async () => {
  setFontScale(2);

  await renderComparison({}, { floorOptionId: 'floor-2' });

  expect(screen.getByLabelText('Floors')).toHaveTextContent(/Lobby A.*Black marble.*Lobby B.*Terrazzo/);
});

test('counts the rows that differ, and gives only them a column for each design', async () => {
  await renderComparison({}, { floorOptionId: 'floor-2', handrailStyle: 'flat' });

  expect(['Doors', 'Walls', 'Floors', 'Handrail'].filter(hasColumns)).toEqual(['Floors', 'Handrail']);
  expect(screen.getByRole('heading', { name: '2 differences' })).toBeVisible();
});

test('says so when the designs are equal', async () => {
  await renderComparison({}, {});

  expect(screen.getByRole('heading', { name: 'No differences' })).toBeVisible();
});

test("a column's name opens that project's Summary", async () => {
  const { navigation } = await renderComparison({}, {});

  await pressButton('Summary of Lobby B');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Summary', params: { projectId: 'second' } });
});

test('says so when one project no longer exists', async () => {
  await renderComparison({}, { id: 'another-project' });

  expect(screen.getByText('Project deleted')).toBeVisible();
});

test('a third design can be added', async () => {
  await renderComparison({}, {});

  await pressButton('Add a third design');
  await pressButton(/Lobby C/);

  expect(screen.getByLabelText('Walls')).toHaveTextContent(/Walnut.*Walnut.*Oak/);
  expect(screen.queryByRole('button', { name: 'Add a third design' })).toBeNull();
});

test('one of three designs can be removed', async () => {
  await renderComparison({}, {}, ['first', 'second', 'third']);

  await pressButton('Remove Lobby C from the comparison');

  expect(screen.getByRole('heading', { name: 'No differences' })).toBeVisible();
});

test('the designs are exported as a proposal', async () => {
  const { adapters } = await renderComparison({}, {}, ['first', 'second', 'third']);

  await pressButton('Export proposal');

  await waitFor(() => expect(adapters.documents.sharePdf).toHaveBeenCalled());
  const [{ html }, fileName] = adapters.documents.sharePdf.mock.lastCall;
  expect(html).toMatch(/Lobby A.*Lobby B.*Lobby C/s);
  expect(fileName).toBe('Lobby A proposal.pdf');
});
