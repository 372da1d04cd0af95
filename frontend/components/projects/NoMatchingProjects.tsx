import type { ReactNode } from 'react';

import { StateMessage } from '@/components/ui/StateMessage';

export function NoMatchingProjects({ onClearSearch }: { onClearSearch?: () => void }): ReactNode {
  return (
    <StateMessage
      icon="search-outline"
      title="No matching projects"
      message="Check the spelling, or try part of the name."
      action={onClearSearch && { label: 'Show all projects', onPress: onClearSearch }}
    />
  );
}
