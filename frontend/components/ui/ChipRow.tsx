import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { ChoiceProps } from '@/types/choice';

import { ChoiceScroller } from './ChoiceScroller';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCenteredChoice } from './useCenteredChoice';
import { useColumnMargin } from './useColumnMargin';

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** Set when the row is on a card or sheet instead of the page background. */
  isOnSurface?: boolean;
}

/** A single choice. It includes the page's side margins, and scrolls to the window's edges. */
export function ChipRow<Value>({
  label,
  choices,
  value,
  onChange,
  isOnSurface = false,
}: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();
  const columnMargin = useColumnMargin();
  const { scrollViewRef, centerChoice } = useCenteredChoice();

  return (
    <ChoiceScroller
      ref={scrollViewRef}
      label={label}
      style={[styles.scroller, { marginHorizontal: -columnMargin }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: columnMargin + spacing.lg }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            onLayout={(event) => isSelected && centerChoice(event)}
            style={styles.target}
          >
            <View
              style={[styles.chip, isOnSurface && styles.chipOnSurface, isSelected && styles.selectedChip]}
            >
              <Text variant="label" color={isSelected ? 'surface' : 'onSurfaceVariant'}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ChoiceScroller>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 2 },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  chipOnSurface: { backgroundColor: colors.surfaceVariant },
  selectedChip: { backgroundColor: colors.onSurface },
}));
