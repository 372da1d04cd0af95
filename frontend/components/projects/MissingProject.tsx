import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spinner } from '@/components/ui/Spinner';
import { StateMessage } from '@/components/ui/StateMessage';
import { useProjectNavigation } from '@/hooks/projects/useProjectNavigation';
import { useProjectsQuery } from '@/hooks/projects/useProjects';

/** Replaces a screen whose project is not on this phone. A fetch decides whether it is new or deleted. */
export function MissingProject(): ReactNode {
  const { showProjectList } = useProjectNavigation();
  const { error, isFetching, refetch } = useProjectsQuery({ shouldRefetchOnMount: true });

  if (isFetching || error) {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollView contentContainerStyle={[layoutStyles.scrollContent, styles.content]}>
          {isFetching ? (
            <Spinner label="Loading the project" />
          ) : (
            <ErrorState title="We couldn't load this project" error={error} onRetry={() => void refetch()} />
          )}
        </ScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <StateMessage
          icon="trash-outline"
          tone="neutral"
          title="Project deleted"
          message="This project is no longer in your account."
          action={{ label: 'Back to My Projects', onPress: showProjectList }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
