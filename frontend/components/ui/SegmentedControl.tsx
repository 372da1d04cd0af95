import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFontScale } from '@/hooks/useFontScale';
import type { ChoiceProps } from '@/types/choice';

import { Text } from './Text';
import { Touchable } from './Touchable';

// Scaled by the text size, so that segments wrap before a word does.
const MIN_SEGMENT_WIDTH_POINTS = 76;

export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const minWidth = MIN_SEGMENT_WIDTH_POINTS * useFontScale();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment, { minWidth }]}
          >
            <Text variant="label" color={color} align="center">
              {choice.label}
            </Text>
            {choice.description !== undefined && (
              <Text variant="caption" color={color} align="center">
                {choice.description}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.divider,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
