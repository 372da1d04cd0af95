import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** A bold first sentence. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = tones[tone];

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[container] }, style]}
    >
      <Icon name={icon} color={content} />
      <Text variant="caption" color={content} style={styles.message}>
        {title !== undefined && <Text variant="label" color={content}>{`${title} `}</Text>}
        {message}
      </Text>
      {action && <TextButton {...action} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 14, lineHeight: 20 },
});
