import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/config/theme';

// Keeps the status bar and the title legible over a luminous ceiling.
const SCRIM = {
  colors: ['rgba(0, 0, 0, 0.62)', 'rgba(0, 0, 0, 0.52)', 'rgba(0, 0, 0, 0.14)', 'rgba(0, 0, 0, 0)'],
  locations: [0, 0.45, 0.8, 1],
} as const;

export interface VisualizerHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the button that closes the screen. */
  exitButton?: ReactNode;
  action?: ReactNode;
}

export function VisualizerHeader({ title, subtitle, exitButton, action }: VisualizerHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient {...SCRIM} style={[StyleSheet.absoluteFill, styles.scrim]} />
      {exitButton ?? (
        <OverlayButton isIconOnly icon="close" label="Close" onPress={() => navigation.goBack()} />
      )}
      <View style={layoutStyles.fill}>
        <Text
          role="heading"
          variant="subtitle"
          color="onOverlay"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="onOverlay" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  scrim: { bottom: -sizes.control, pointerEvents: 'none' },
});
