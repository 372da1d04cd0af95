import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SummaryCard } from '@/components/summary/SummaryCard';
import { DividedRows } from '@/components/ui/DividedRows';
import { Skeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/config/theme';
import type { RevisionHistoryResult } from '@/hooks/revisions/useRevisions';

import { RevisionRow } from './RevisionRow';

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

export function RevisionsCard({ history, error, retry }: RevisionHistoryResult): ReactNode {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { items, unfetchedCount, openTicketId } = history;

  if (items.length + unfetchedCount === 0) {
    return null;
  }
  return (
    <SummaryCard title="Revisions">
      {unfetchedCount > 0 &&
        (error ? (
          <StaleDataBanner
            offlineMessage="Connect to see every revision."
            failureMessage="We couldn't load every revision."
            hasRefreshFailed
            onRetry={retry}
          />
        ) : (
          <Skeleton style={styles.skeleton} />
        ))}
      <View style={styles.rows}>
        <DividedRows>
          {items.slice(0, rowCount).map((entry) => (
            <RevisionRow key={entry.id} entry={entry} items={items} />
          ))}
        </DividedRows>
        {items.length > rowCount && (
          <TextButton
            label="Show earlier revisions"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
        {openTicketId !== null && (
          <TextButton
            label="View the open quote request"
            onPress={() => navigation.navigate('Ticket', { ticketId: openTicketId })}
          />
        )}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // The last row's own padding replaces part of the card's.
  rows: { marginBottom: -spacing.sm },
  skeleton: { height: sizes.touchTarget },
});
