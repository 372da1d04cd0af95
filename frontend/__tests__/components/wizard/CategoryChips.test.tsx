import { screen } from '@testing-library/react-native';

import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { CategoryChips } from '@/components/wizard/CategoryChips';

test.each(['All', 'all'])('a category named "%s" gets no chip of its own', async (category) => {
  await renderSignedIn(<CategoryChips categories={['Wood', category]} onSelect={() => {}} />);

  expect(screen.getAllByRole('radio', { name: /^all$/i })).toHaveLength(1);
});
