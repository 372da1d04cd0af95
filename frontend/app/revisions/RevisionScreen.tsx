import type { ReactNode } from 'react';

import { RevisionLoader } from '@/components/revisions/RevisionLoader';
import { RevisionView } from '@/components/revisions/RevisionView';
import type { ScreenProps } from '@/types/navigation';

export function RevisionScreen({ route }: ScreenProps<'Revision'>): ReactNode {
  const { revisionId, previousRevisionId } = route.params;
  return (
    <RevisionLoader
      revisionId={revisionId}
      renderScreen={(revision) => (
        <RevisionView revision={revision} previousRevisionId={previousRevisionId} />
      )}
    />
  );
}
