import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceScroller } from '@/components/ui/ChoiceScroller';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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
  /** Makes the title a button that describes the selected swatch. */
  onOpenAbout?: () => void;
}

/** A step's secondary choice, below its options. */
export function SwatchRow({
  title,
  label,
  caption,
  selectedIndex = 0,
  onOpenAbout,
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

  const titleStyle = [styles.title, { width: children ? titleWidth : '100%' } as const];
  const titleTexts = (
    <>
      <View style={styles.titleLine}>
        <Text variant="caption" color="onSurfaceMuted" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
        {onOpenAbout && <Icon name="information-circle-outline" size={16} color="primary" />}
      </View>
      <Text
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
    </>
  );

  return (
    <View style={styles.row}>
      {onOpenAbout ? (
        <Touchable aria-label={`About ${caption}`} onPress={onOpenAbout} style={titleStyle}>
          {titleTexts}
        </Touchable>
      ) : (
        <View style={titleStyle}>{titleTexts}</View>
      )}
      {children && (
        <ChoiceScroller
          ref={scrollViewRef}
          onContentSizeChange={scrollToSelection}
          label={label}
          contentContainerStyle={styles.swatches}
        >
          {children}
        </ChoiceScroller>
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
  title: { minHeight: SWATCH_SIZE_POINTS, justifyContent: 'center', paddingRight: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { lineHeight: 15 },
  swatches: { paddingRight: spacing.md },
});
