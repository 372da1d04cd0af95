import { FlashList } from '@shopify/flash-list';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { FieldError } from '@/components/ui/FieldError';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/config/theme';
import { useTicketList } from '@/hooks/tickets/useTicketList';
import { describeError } from '@/services/errors';
import type { TicketListScope } from '@/services/tickets';

import { TicketConnectionBanner } from './TicketConnectionBanner';
import { TicketRow, TicketRowSkeleton } from './TicketRow';

const SKELETON_ROW_COUNT = 4;

interface TicketListProps {
  scope: TicketListScope;
  emptyState: ReactNode;
}

/** A paged list of tickets in all its states. It fills its parent and has the page margins. */
export function TicketList({ scope, emptyState }: TicketListProps): ReactNode {
  const {
    tickets,
    error,
    isRefreshing,
    refresh,
    hasNextPage,
    isNextPageLoading,
    isNextPageError,
    loadNextPage,
  } = useTicketList(scope);
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;

  if (!tickets) {
    return error ? (
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <ErrorState title="We couldn't load the tickets" error={error} onRetry={refresh} />
      </ScrollView>
    ) : (
      <View
        accessible
        role="progressbar"
        aria-label="Loading tickets"
        style={[layoutStyles.column, styles.container, styles.rows]}
      >
        {range(SKELETON_ROW_COUNT).map((index) => (
          <TicketRowSkeleton key={index} />
        ))}
      </View>
    );
  }

  const nextPageFooter = (
    <View style={styles.footer}>
      <FieldError message={isNextPageError ? describeError(error) : null} />
      <Button
        label="Show older tickets"
        variant="tonal"
        isLoading={isNextPageLoading}
        onPress={loadNextPage}
      />
    </View>
  );

  return (
    <View style={[layoutStyles.column, styles.container]}>
      <TicketConnectionBanner
        hasRefreshFailed={error !== null && !isNextPageError}
        onRetry={refresh}
        style={styles.banner}
      />
      {tickets.length === 0 ? (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={layoutStyles.scrollContent}>
          {emptyState}
        </ScrollView>
      ) : (
        <FlashList
          data={tickets}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TicketRow ticket={item} viewerRole={scope.viewerRole} />}
          ListFooterComponent={hasNextPage ? nextPageFooter : null}
          onEndReached={isNextPageError ? undefined : loadNextPage}
          // Anchoring would hide a ticket that a reply moves to the top.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={styles.rows}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  rows: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingBottom: spacing.lg },
});
