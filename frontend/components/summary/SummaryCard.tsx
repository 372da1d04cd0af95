import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/config/theme';

interface SummaryCardProps extends PropsWithChildren {
  title: string;
  onEdit?: () => void;
}

export function SummaryCard({ title, onEdit, children }: SummaryCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={3} variant="subtitle" style={layoutStyles.fill}>
          {title}
        </Text>
        {onEdit && (
          <TextButton label="Edit" accessibilityLabel={`Edit ${title.toLowerCase()}`} onPress={onEdit} />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  // The negative margin aligns the button's label, not its touch target, with the values below.
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  content: { gap: spacing.sm },
});
