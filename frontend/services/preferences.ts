import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import type { AccessibilityStandard } from '@/domain/cabin/accessibility/types';
import type { LengthUnits } from '@/types/design';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  appearance: AppearancePreference;
  units: LengthUnits;
}

const STORAGE_KEYS = { appearance: 'preferences/v1/appearance', units: 'preferences/v1/units' };

function isUsRegion(): boolean {
  return getLocales()[0].regionCode === 'US';
}

/** A project without a chosen standard follows the phone's region. */
export function resolveAccessibilityStandard(standard: AccessibilityStandard | null): AccessibilityStandard {
  return standard ?? (isUsRegion() ? 'ada' : 'en8170');
}

export function getDefaultPreferences(): Preferences {
  return { appearance: 'system', units: isUsRegion() ? 'inches' : 'millimeters' };
}

export async function loadPreferences(): Promise<Preferences> {
  const defaults = getDefaultPreferences();
  const [appearance, units] = await Promise.all([
    AsyncStorage.getItem(STORAGE_KEYS.appearance),
    AsyncStorage.getItem(STORAGE_KEYS.units),
  ]);
  return {
    appearance: z.enum(['system', 'light', 'dark']).catch(defaults.appearance).parse(appearance),
    units: z.enum(['millimeters', 'inches']).catch(defaults.units).parse(units),
  };
}

export function savePreference<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEYS[name], value);
}
