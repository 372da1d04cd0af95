import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TicketView } from '@/components/support/TicketView';
import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { radii, spacing } from '@/config/theme';
import { useTicket } from '@/hooks/tickets/useTicket';
import { getApiError } from '@/services/errors';
import type { ScreenProps } from '@/types/navigation';

export function TicketScreen({ route, navigation }: ScreenProps<'Ticket'>): ReactNode {
  const { data: ticket, error, failureReason, refetch } = useTicket(route.params.ticketId);
  const isDeleted = getApiError(error)?.code === 'not_found';
  const refreshTicket = (): void => void refetch();

  function renderPlaceholder(): ReactNode {
    if (isDeleted) {
      return (
        <StateMessage
          icon="trash-outline"
          tone="neutral"
          title="Ticket deleted"
          message="It was removed with the account that opened it."
          action={{ label: 'Back to tickets', onPress: () => navigation.goBack() }}
        />
      );
    }
    if (error) {
      return <ErrorState title="We couldn't load this ticket" error={error} onRetry={refreshTicket} />;
    }
    return (
      <View accessible role="progressbar" aria-label="Loading the ticket" style={styles.skeletons}>
        <Skeleton style={styles.cardSkeleton} />
        <Skeleton style={[styles.messageSkeleton, styles.ownMessageSkeleton]} />
        <Skeleton style={styles.messageSkeleton} />
      </View>
    );
  }

  return (
    <Screen>
      {ticket && !isDeleted ? (
        <TicketView
          key={ticket.id}
          ticket={ticket}
          hasRefreshFailed={failureReason !== null}
          onRefresh={refreshTicket}
        />
      ) : (
        <>
          <ScreenHeader title="Ticket" />
          <ScrollView contentContainerStyle={layoutStyles.scrollContent}>{renderPlaceholder()}</ScrollView>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.xl },
  cardSkeleton: { height: 146, borderRadius: radii.card },
  messageSkeleton: { width: '75%', height: 66, borderRadius: radii.card },
  ownMessageSkeleton: { alignSelf: 'flex-end' },
});
