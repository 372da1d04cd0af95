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
import { sizes, spacing } from '@/config/theme';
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
      <Text role="heading" aria-level={2} variant="subtitle" selectable>
        {ticket.subject}
      </Text>
      <Text variant="caption" color="onSurfaceMuted">
        {TICKET_TYPE_LABELS[ticket.type]}
      </Text>
      <View style={styles.row}>
        <View style={styles.status}>
          <TicketStatusBadge status={ticket.status} viewerRole={viewerRole} />
        </View>
        {isUpdatingStatus && <Spinner label="Updating the status" />}
        {!isAgent &&
          actions.map(({ label, onPress }) => <TextButton key={label} label={label} onPress={onPress} />)}
      </View>
      {(isAgent || hasProjectRow) && <Divider />}
      {isAgent && (
        <ListRow
          icon="person-outline"
          title={getRequesterName(requester)}
          subtitle={requester.displayName ? formatPhoneNumber(requester.phone) : undefined}
        />
      )}
      {hasProjectRow && <LinkedProjectRow ticket={ticket} viewerRole={viewerRole} />}
      {isAgent && actions.length > 0 && (
        <View style={styles.row}>
          {actions.map(({ label, onPress }) => (
            <Button
              key={label}
              label={label}
              variant="tonal"
              isCompact
              onPress={onPress}
              style={styles.agentAction}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  status: { flexShrink: 1, marginRight: 'auto', paddingVertical: spacing.sm },
  agentAction: { flexGrow: 1, marginBottom: spacing.md },
});
