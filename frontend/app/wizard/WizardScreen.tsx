import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function WizardScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Wizard" />
    </Screen>
  );
}
