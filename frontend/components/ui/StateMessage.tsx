import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/config/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const MAX_TEXT_WIDTH_POINTS = 340;
const MAX_ACTION_WIDTH_POINTS = 310;

interface StateMessageProps {
  icon?: IconName;
  tone?: Tone;
  artwork?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** A centered empty, no-results or error state with its next action. Its parent scrolls and has the margins. */
export function StateMessage({ icon, tone, artwork, title, message, action }: StateMessageProps): ReactNode {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.container, isLargeText && styles.largeTextContainer]}>
      {/* With large text, a picture would push the action off the screen. */}
      {!isLargeText && artwork}
      {!isLargeText && icon && <IconTile icon={icon} tone={tone} size={72} />}
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH_POINTS * fontScale }]}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <Button {...action} style={[styles.action, { maxWidth: MAX_ACTION_WIDTH_POINTS * fontScale }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  largeTextContainer: { gap: spacing.lg, paddingHorizontal: 0, paddingVertical: spacing.sm },
  texts: { width: '100%', gap: spacing.sm },
  action: { width: '100%' },
});
