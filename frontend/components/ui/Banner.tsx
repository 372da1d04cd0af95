import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useIsLargeText } from './useIsLargeText';

// Scaled by the text size, so that the action wraps below the message before a word breaks.
const MIN_MESSAGE_WIDTH_POINTS = 72;

interface BannerProps {
  tone: Tone;
  /** Ignored with large text, which needs the width. */
  icon: IconName;
  /** A bold first sentence. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { container, content } = tones[tone];
  const flexBasis = MIN_MESSAGE_WIDTH_POINTS * useFontScale();

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[container] }, style]}
    >
      {!isLargeText && <Icon name={icon} color={content} />}
      <View style={styles.body}>
        <Text variant="caption" color={content} style={[styles.message, { flexBasis }]}>
          {title !== undefined && <Text variant="label" color={content}>{`${title} `}</Text>}
          {message}
        </Text>
        {action && <TextButton {...action} color={content} />}
      </View>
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
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  message: { flexGrow: 1, paddingVertical: spacing.md, fontSize: 14, lineHeight: 20 },
});
