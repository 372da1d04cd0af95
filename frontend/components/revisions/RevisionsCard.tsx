import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SummaryCard } from '@/components/summary/SummaryCard';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_FONT_SCALE, radii, sizes, spacing } from '@/config/theme';
import { getReference } from '@/domain/revisions/revisionHistory';
import type { RevisionHistoryResult } from '@/hooks/revisions/useRevisions';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { RevisionEntry } from '@/types/revisions';
import { formatDate } from '@/utils/dates';

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

function describeUse({ reason, ticketId }: RevisionEntry): string {
  if (ticketId !== null) {
    return 'Quote requested';
  }
  return reason === 'export' ? 'Exported' : 'Request not sent';
}

export function RevisionsCard({ history, error, retry }: RevisionHistoryResult): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { items, unfetchedCount, openTicketId } = history;

  function renderRow(entry: RevisionEntry, index: number): ReactNode {
    const { id, letter, issueDate, changes } = entry;
    const isLetterShared = items.some((other) => other.letter === letter && other.id !== id);
    const previousEntry = items.slice(index).find((other) => other.letter !== letter);
    return (
      <Touchable
        onPress={() =>
          navigation.navigate('Revision', { revisionId: id, previousRevisionId: previousEntry?.id })
        }
        style={styles.row}
      >
        <View
          role="img"
          aria-label={`Revision ${letter}`}
          style={[styles.letter, index === 0 && styles.newestLetter]}
        >
          <Text
            variant="label"
            color={index === 0 ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {letter}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="label">
            {compact([describeUse(entry), isLetterShared && getReference(id)]).join(' · ')}
          </Text>
          <Text variant="caption" color="onSurfaceMuted">
            {formatDate(parseISO(issueDate))}
          </Text>
          {changes.length > 0 && (
            <Text variant="caption" color="onSurfaceMuted" numberOfLines={2} style={styles.changes}>
              {changes.join('; ')}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
      </Touchable>
    );
  }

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
        {items.slice(0, rowCount).map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            {renderRow(entry, index)}
          </Fragment>
        ))}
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

const useStyles = createThemedStyles((colors) => ({
  // The last row's own padding replaces part of the card's.
  rows: { marginBottom: -spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  letter: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.divider,
  },
  newestLetter: { backgroundColor: colors.primaryContainer },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  changes: { width: '100%' },
  skeleton: { height: sizes.touchTarget },
}));
