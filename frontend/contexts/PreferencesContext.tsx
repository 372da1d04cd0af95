import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import {
  type AppearancePreference,
  getDefaultPreferences,
  loadPreferences,
  type Preferences,
  savePreference,
} from '@/services/preferences';
import type { LengthUnits } from '@/types/design';
import { showToast } from '@/utils/showToast';

import { createRequiredContext } from './createRequiredContext';

interface PreferencesValue extends Preferences {
  /** False while the defaults stand in for the stored preferences. */
  isLoaded: boolean;
  setAppearance: (appearance: AppearancePreference) => void;
  setUnits: (units: LengthUnits) => void;
}

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesValue>('PreferencesContext');

export { usePreferences };

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState(getDefaultPreferences);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadPreferences()
      .then(setPreferences)
      .catch(() => showToast("We couldn't read your settings. Check them in Profile.", 'error'))
      .finally(() => setIsLoaded(true));
  }, []);

  const value = useMemo((): PreferencesValue => {
    function setPreference<Name extends keyof Preferences>(name: Name, choice: Preferences[Name]): void {
      setPreferences((current) => ({ ...current, [name]: choice }));
      savePreference(name, choice).catch(() =>
        showToast("We couldn't save that setting. Free up some space on your phone.", 'error'),
      );
    }
    return {
      ...preferences,
      isLoaded,
      setAppearance: (appearance) => setPreference('appearance', appearance),
      setUnits: (units) => setPreference('units', units),
    };
  }, [preferences, isLoaded]);

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
