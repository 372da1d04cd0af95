import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import { usePreferences } from '@/contexts/PreferencesContext';

import { FeetAndInchesField } from './FeetAndInchesField';
import type { LengthFieldProps } from './types';

/** A length in the user's units that a numeric keypad can fill in. */
export function LengthField(props: LengthFieldProps): ReactNode {
  const { units } = usePreferences();

  return units === 'inches' ? (
    <FeetAndInchesField {...props} />
  ) : (
    <TextField {...props} suffix="mm" inputMode="decimal" selectTextOnFocus />
  );
}
