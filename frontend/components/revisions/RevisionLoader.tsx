import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SummarySkeleton } from '@/components/summary/SummarySkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useRevision } from '@/hooks/revisions/useRevisions';
import { getApiError } from '@/services/errors';
import type { Revision } from '@/types/revisions';

interface RevisionLoaderProps {
  revisionId: string;
  renderScreen: (revision: Revision) => ReactNode;
}

export function RevisionLoader({ revisionId, renderScreen }: RevisionLoaderProps): ReactNode {
  const navigation = useNavigation();
  const { revision, error, retry } = useRevision(revisionId);

  function renderProblem(): ReactNode {
    if (revision === null) {
      return (
        <StateMessage
          icon="arrow-up-circle-outline"
          title="Update Liftelier"
          message="This revision has a choice that only a newer version can show."
        />
      );
    }
    if (getApiError(error)?.code === 'not_found') {
      return (
        <StateMessage
          icon="trash-outline"
          tone="neutral"
          title="Revision deleted"
          message="It was removed with its project."
          action={{ label: 'Back', onPress: () => navigation.goBack() }}
        />
      );
    }
    return <ErrorState title="We couldn't load this revision" error={error} onRetry={retry} />;
  }

  if (revision) {
    return renderScreen(revision);
  }
  if (revision === undefined && !error) {
    return <SummarySkeleton screenName="Revision" />;
  }
  return (
    <Screen>
      <ScreenHeader title="Revision" />
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>{renderProblem()}</ScrollView>
    </Screen>
  );
}
