import type { ComponentProps, ReactNode } from 'react';

import { FieldRow } from '@/components/ui/FieldRow';
import { sizes } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';

/** LengthFields side by side. In feet and inches, each needs a whole row for its two inputs and fraction keys. */
export function LengthFieldRow({ minFieldWidth, children }: ComponentProps<typeof FieldRow>): ReactNode {
  const { units } = usePreferences();

  return (
    <FieldRow minFieldWidth={units === 'inches' ? sizes.maxContentWidth : minFieldWidth}>{children}</FieldRow>
  );
}
