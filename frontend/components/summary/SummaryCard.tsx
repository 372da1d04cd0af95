import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing, type Tone } from '@/config/theme';

interface SummaryCardProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  tone?: Tone;
  onEdit?: () => void;
}

export function SummaryCard({ title, icon, tone, onEdit, children }: SummaryCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Text role="heading" aria-level={3} variant="subtitle" style={layoutStyles.fill}>
          {title}
        </Text>
        {onEdit && (
          <TextButton label="Edit" accessibilityLabel={`Edit ${title.toLowerCase()}`} onPress={onEdit} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
