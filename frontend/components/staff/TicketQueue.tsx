import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TicketList } from '@/components/support/TicketList';
import { ChipRow } from '@/components/ui/ChipRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/config/theme';
import { getStatusLabel, STATUS_FILTER_CHOICES, type TicketStatus } from '@/domain/tickets/tickets';

interface TicketQueueProps {
  /** Undefined lists every status. */
  status: TicketStatus | undefined;
  onStatusChange: (status: TicketStatus | undefined) => void;
}

export function TicketQueue({ status, onStatusChange }: TicketQueueProps): ReactNode {
  const emptyState = status ? (
    <StateMessage
      icon="funnel-outline"
      title="No matching tickets"
      message={`No ticket is marked “${getStatusLabel(status, 'agent')}”.`}
      action={{ label: 'Show all tickets', onPress: () => onStatusChange(undefined) }}
    />
  ) : (
    <StateMessage
      icon="file-tray-outline"
      title="The queue is empty"
      message="New tickets appear here as soon as they are sent."
    />
  );

  return (
    <>
      <View style={[layoutStyles.column, styles.filter]}>
        <ChipRow label="Status" choices={STATUS_FILTER_CHOICES} value={status} onChange={onStatusChange} />
      </View>
      <TicketList key={status} scope={{ viewerRole: 'agent', status }} emptyState={emptyState} />
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: spacing.sm } });
