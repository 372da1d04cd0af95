import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { SWATCH_SIZE_POINTS } from './SwatchButton';

const TITLE_WIDTH_POINTS = 100;
// Larger text would leave no room for the swatches.
const MAX_TITLE_SCALE = 1.4;

interface SwatchRowProps {
  title: string;
  /** Names the radio group for screen readers. */
  label: string;
  /** The selected swatch's name or, in a row without swatches, the reason. */
  caption: string;
  /** The swatch that the row opens on. */
  selectedIndex?: number;
}

/** A step's secondary choice, below its options. */
export function SwatchRow({
  title,
  label,
  caption,
  selectedIndex = 0,
  children,
}: PropsWithChildren<SwatchRowProps>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const titleWidth = TITLE_WIDTH_POINTS * Math.min(useFontScale(), MAX_TITLE_SCALE);

  function scrollToSelection(): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedIndex - 1, 0) * SWATCH_SIZE_POINTS,
      animated: false,
    });
  }

  return (
    <View style={styles.row}>
      <View style={[styles.title, { width: children ? titleWidth : '100%' }]}>
        <Text variant="caption" color="onSurfaceMuted" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
        <Text
          variant="captionStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
      {children && (
        <ScrollView
          ref={scrollViewRef}
          onContentSizeChange={scrollToSelection}
          role="radiogroup"
          aria-label={label}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.swatches}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SWATCH_SIZE_POINTS,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  title: { paddingRight: spacing.xs },
  caption: { lineHeight: 15 },
  swatches: { paddingRight: spacing.md },
});
