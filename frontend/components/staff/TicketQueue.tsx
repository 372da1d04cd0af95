import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TicketList } from '@/components/support/TicketList';
import { ChipRow } from '@/components/ui/ChipRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/config/theme';
import { STATUS_FILTER_CHOICES, type TicketFilter, TYPE_FILTER_CHOICES } from '@/domain/tickets/tickets';

interface TicketQueueProps {
  filter: TicketFilter;
  onFilterChange: (filter: TicketFilter) => void;
}

export function TicketQueue({ filter, onFilterChange }: TicketQueueProps): ReactNode {
  const emptyState =
    filter.status || filter.type ? (
      <StateMessage
        icon="funnel-outline"
        title="No matching tickets"
        message="Choose another type or status."
        action={{ label: 'Show all tickets', onPress: () => onFilterChange({}) }}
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
        <ChipRow
          label="Type"
          choices={TYPE_FILTER_CHOICES}
          value={filter.type}
          onChange={(type) => onFilterChange({ ...filter, type })}
        />
        <ChipRow
          label="Status"
          choices={STATUS_FILTER_CHOICES}
          value={filter.status}
          onChange={(status) => onFilterChange({ ...filter, status })}
        />
      </View>
      <TicketList
        key={`${filter.type}/${filter.status}`}
        scope={{ viewerRole: 'agent', ...filter }}
        emptyState={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({ filter: { gap: 2, paddingBottom: spacing.sm } });
