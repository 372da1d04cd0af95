import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import type { SheetAction } from '@/components/ui/modals/ActionSheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/config/theme';
import { formatPhoneNumber } from '@/domain/account/phoneNumbers';
import { getRequesterName, TICKET_TYPE_LABELS, type TicketRole } from '@/domain/tickets/tickets';
import type { TicketDetail } from '@/types/api';

import { LinkedProjectRow } from './LinkedProjectRow';
import { TicketStatusBadge } from './TicketStatusBadge';

interface TicketSummaryCardProps {
  ticket: TicketDetail;
  viewerRole: TicketRole;
  actions: SheetAction[];
  isUpdatingStatus: boolean;
}

export function TicketSummaryCard({
  ticket,
  viewerRole,
  actions,
  isUpdatingStatus,
}: TicketSummaryCardProps): ReactNode {
  const { requester } = ticket;
  const isAgent = viewerRole === 'agent';
  // Staff get a quote request's revisions, and never its live project.
  const isProjectPrivate = isAgent && ticket.type === 'QuoteRequest';
  const hasProjectRow = (ticket.projectId !== null && !isProjectPrivate) || ticket.isProjectDeleted;

  return (
    <Card testID="ticket-summary" style={styles.card}>
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="subtitle" selectable>
          {ticket.subject}
        </Text>
        <View style={styles.row}>
          <TicketStatusBadge status={ticket.status} viewerRole={viewerRole} />
          <Text variant="caption" color="onSurfaceMuted">
            {TICKET_TYPE_LABELS[ticket.type]}
          </Text>
          {isUpdatingStatus && <Spinner label="Updating the status" />}
        </View>
      </View>
      {(isAgent || hasProjectRow || actions.length > 0) && <Divider />}
      {isAgent && (
        <ListRow
          icon="person-outline"
          title={getRequesterName(requester)}
          subtitle={requester.displayName ? formatPhoneNumber(requester.phone) : undefined}
        />
      )}
      <View style={styles.row}>
        {hasProjectRow && (
          <View style={isAgent ? styles.fullWidth : styles.project}>
            <LinkedProjectRow ticket={ticket} viewerRole={viewerRole} />
          </View>
        )}
        {actions.map(({ label, onPress }) =>
          isAgent ? (
            <Button
              key={label}
              label={label}
              variant="tonal"
              isCompact
              onPress={onPress}
              style={styles.agentAction}
            />
          ) : (
            <View key={label} style={styles.requesterAction}>
              <TextButton label={label} onPress={onPress} />
            </View>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  titles: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // Shares its line with the requester's one action, which wraps below it with large text.
  project: { flexGrow: 1, flexBasis: '60%' },
  fullWidth: { width: '100%' },
  agentAction: { flexGrow: 1, marginBottom: spacing.md },
  requesterAction: { marginLeft: 'auto' },
});
