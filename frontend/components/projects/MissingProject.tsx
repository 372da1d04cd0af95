import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';

/** Replaces a screen whose project was deleted while it was open. */
export function MissingProject(): ReactNode {
  const { showProjectList } = useProjectNavigation();

  return (
    <Screen>
      <StateMessage
        icon="trash-outline"
        tone="neutral"
        title="Project deleted"
        message="This project is no longer in your account."
        action={{ label: 'Back to My Projects', onPress: showProjectList }}
      />
    </Screen>
  );
}
