import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = tones[tone];

  // The outer row keeps the badge as wide as its label in both row and column parents.
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.badge, { backgroundColor: colors[container] }]}>
        {icon && <InlineIcon name={icon} size={14} color={content} />}
        <Text variant="captionStrong" color={content} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  badge: { gap: spacing.xs, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.control },
  label: { flexShrink: 1, fontSize: 12 },
});
