import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';

// A longer name would take three lines as a headline.
const MAX_HEADLINE_LENGTH = 30;

interface SummaryTitleProps {
  title: string;
  details: (string | null | undefined)[];
  badge: ReactNode;
}

export function SummaryTitle({ title, details, badge }: SummaryTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text
          role="heading"
          aria-level={2}
          variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
        >
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceMuted">
          {compact(details).join(' · ')}
        </Text>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
