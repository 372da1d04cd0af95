import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';
import { getRequesterName, TICKET_TYPE_LABELS, type TicketRole } from '@/domain/tickets/tickets';
import { useToday } from '@/hooks/ui/useToday';
import type { Ticket } from '@/types/api';
import { formatRecentDay } from '@/utils/dates';

import { TicketStatusBadge } from './TicketStatusBadge';
import { UnreadDot } from './UnreadDot';

const TYPE_TILES = {
  Support: { icon: 'help-buoy-outline', tone: 'primary' },
  FeatureRequest: { icon: 'bulb-outline', tone: 'tertiary' },
  QuoteRequest: { icon: 'receipt-outline', tone: 'success' },
} as const;

function QueueDetail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.detail}>
      <InlineIcon name={icon} size={14} color="onSurfaceMuted" />
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

export function TicketRow({ ticket, viewerRole }: { ticket: Ticket; viewerRole: TicketRole }): ReactNode {
  const today = useToday();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const projectName = ticket.isProjectDeleted ? 'Project deleted' : ticket.project?.name;

  return (
    <Card onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })} style={styles.card}>
      {!isLargeText && <IconTile {...TYPE_TILES[ticket.type]} />}
      <View style={styles.texts}>
        <View>
          <Text variant="subtitle" numberOfLines={isLargeText ? 4 : 2}>
            {ticket.subject}
          </Text>
          <Text variant="caption" color="onSurfaceMuted">
            {`${TICKET_TYPE_LABELS[ticket.type]} · Updated ${formatRecentDay(ticket.updatedAt, today)}`}
          </Text>
        </View>
        {viewerRole === 'agent' && (
          <View style={styles.details}>
            <QueueDetail icon="person-outline" text={getRequesterName(ticket.requester)} />
            {projectName !== undefined && <QueueDetail icon="cube-outline" text={projectName} />}
          </View>
        )}
        <TicketStatusBadge status={ticket.status} viewerRole={viewerRole} />
      </View>
      {ticket.isUnread && <UnreadDot style={styles.unreadDot} />}
    </Card>
  );
}

export function TicketRowSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton style={styles.tileSkeleton} />
      <View style={styles.texts}>
        <Skeleton style={styles.subjectSkeleton} />
        <Skeleton style={styles.captionSkeleton} />
        <Skeleton style={styles.badgeSkeleton} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailText: { flexShrink: 1 },
  unreadDot: { marginTop: 5 },
  tileSkeleton: { width: 44, height: 44 },
  subjectSkeleton: { width: '80%', height: 20 },
  captionSkeleton: { width: '55%', height: 14 },
  badgeSkeleton: { width: 72, height: 24 },
});
