import { fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SummaryHero } from '@/components/summary/SummaryHero';
import { INTERIOR_VIEW } from '@/config/graphics';
import { getDoorView } from '@/documents/pdf/documentImages';

import { buildDesign, buildProject } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderSignedIn';

const mockRenderSnapshots = jest.fn(async (_design, [{ width, height }]) => [
  { uri: 'data:image/jpeg;base64,dmlldw==', width, height, hasAllTextures: true },
]);

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({ useSnapshotRenderer: () => mockRenderSnapshots }));

function HeroScreen() {
  return (
    <SummaryHero
      subject={buildProject()}
      design={buildDesign({ lightsOn: false })}
      onOpenVisualizer={jest.fn()}
    />
  );
}

async function swipeToPage(pageIndex) {
  const contentOffset = { x: pageIndex * Dimensions.get('window').width, y: 0 };
  await fireEventAsync.scroll(screen.getByTestId('summary-pictures'), { nativeEvent: { contentOffset } });
  for (const picture of screen.getAllByRole('img', { includeHiddenElements: true })) {
    await fireEventAsync(picture, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
  }
}

function listRenderedViews() {
  return mockRenderSnapshots.mock.calls.flatMap(([, views]) => views);
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockRenderSnapshots.mockClear();
  await renderScreen('Summary', HeroScreen);
});

test('until a swipe, only the pictures that the PDF reuses are rendered', () => {
  expect(listRenderedViews()).toEqual([INTERIOR_VIEW, getDoorView(buildDesign())]);
  expect(screen.getAllByRole('img', { includeHiddenElements: true })).toHaveLength(1);
});

test('a swipe renders its page and the next one', async () => {
  mockRenderSnapshots.mockClear();

  await swipeToPage(1);

  expect(listRenderedViews().map(({ preset }) => preset)).toEqual(['corner', 'entrance']);
  expect(screen.getByRole('button', { name: /^Corner, 2 of 4/ })).toBeVisible();
});

test('the visible page is shared, with its lights on', async () => {
  await swipeToPage(1);

  await pressButton('Share this view');

  expect(mockRenderSnapshots).toHaveBeenLastCalledWith(
    expect.anything(),
    [expect.objectContaining({ preset: 'corner' })],
    { lightsOn: true },
  );
});
