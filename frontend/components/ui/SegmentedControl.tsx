import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ChoiceProps } from '@/types/choice';

import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();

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
            style={[styles.segment, isSelected && styles.selectedSegment]}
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
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.divider },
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
