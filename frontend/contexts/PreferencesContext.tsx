import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import {
  type AppearancePreference,
  getDefaultPreferences,
  loadPreferences,
  type Preferences,
  savePreference,
} from '@/services/preferences';
import type { LengthUnits } from '@/types/design';
import { logError } from '@/utils/logger';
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
      .catch((error: unknown) => {
        logError('Preferences read', error);
        showToast("We couldn't read your settings. Check them in Profile.", 'error');
      })
      .finally(() => setIsLoaded(true));
  }, []);

  function setPreference<Name extends keyof Preferences>(name: Name, choice: Preferences[Name]): void {
    setPreferences((current) => ({ ...current, [name]: choice }));
    savePreference(name, choice).catch((error: unknown) => {
      logError('Preference write', error);
      showToast("We couldn't save that setting. Free up some space on your phone.", 'error');
    });
  }

  const value: PreferencesValue = {
    ...preferences,
    isLoaded,
    setAppearance: (appearance) => setPreference('appearance', appearance),
    setUnits: (units) => setPreference('units', units),
  };
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
