import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/config/theme';

import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Go back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  exit?: keyof typeof EXIT_BUTTONS;
  /** Defaults to leaving the screen. */
  onExit?: () => void;
  /** A button at the end of the header. */
  action?: ReactNode;
  /** False beside an action that is wider than the exit button. */
  isTitleCentered?: boolean;
}

/** A line of text below a centered title. */
export function HeaderSubtitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color="onSurfaceMuted"
      align="center"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  onExit,
  action,
  isTitleCentered = true,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();

  return (
    <View style={[layoutStyles.column, styles.header]}>
      <IconButton {...EXIT_BUTTONS[exit]} onPress={onExit ?? (() => navigation.goBack())} />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="subtitle"
            align={isTitleCentered ? 'center' : undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle}
      </View>
      {action || <View style={styles.spacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  // Balances the exit button, unless the title needs the width.
  spacer: { flexGrow: 1000, maxWidth: sizes.touchTarget },
});
