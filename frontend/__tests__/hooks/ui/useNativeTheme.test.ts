import { act } from '@testing-library/react-native';

import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useNativeTheme } from '@/hooks/ui/useNativeTheme';

test('the appearance setting overrides the color scheme of native views', async () => {
  const { adapters, result } = await renderSignedInHook(() => {
    useNativeTheme();
    return usePreferences();
  });

  await act(async () => result.current.setAppearance('dark'));

  expect(adapters.appearance.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
