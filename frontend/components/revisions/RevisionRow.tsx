import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_FONT_SCALE, radii, sizes, spacing } from '@/config/theme';
import { getReference } from '@/domain/revisions/revisionHistory';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { RevisionEntry } from '@/types/revisions';
import { formatDate } from '@/utils/dates';

interface RevisionRowProps {
  entry: RevisionEntry;
  /** All of the project's revisions, newest first. */
  items: RevisionEntry[];
}

function describeUse({ reason, ticketId }: RevisionEntry): string {
  if (ticketId !== null) {
    return 'Quote requested';
  }
  return reason === 'export' ? 'Exported' : 'Request not sent';
}

export function RevisionRow({ entry, items }: RevisionRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const index = items.indexOf(entry);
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

const useStyles = createThemedStyles((colors) => ({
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
}));
