import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { ChoiceProps } from '@/types/choice';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** Set when the row is on a card or sheet instead of the page background. */
  isOnSurface?: boolean;
}

/** A horizontally scrolling single choice. It includes the page's side margins. */
export function ChipRow<Value>({
  label,
  choices,
  value,
  onChange,
  isOnSurface = false,
}: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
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
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  chipOnSurface: { backgroundColor: colors.surfaceVariant },
  selectedChip: { backgroundColor: colors.onSurface },
}));
