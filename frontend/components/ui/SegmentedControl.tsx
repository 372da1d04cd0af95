import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { ChoiceProps } from '@/types/choice';

import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Scaled by the text size, so that the control becomes compact before a word breaks.
const MIN_SEGMENT_WIDTH_POINTS = 76;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Sizes each segment by its label, and wraps the segments that do not fit. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const minRowWidth = choices.length * MIN_SEGMENT_WIDTH_POINTS * useFontScale();
  const hasEqualWidths = minRowWidth <= useWindowDimensions().width - 2 * spacing.xl && !isCompact;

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
            style={[
              styles.segment,
              hasEqualWidths ? layoutStyles.fill : styles.compactSegment,
              isSelected && styles.selectedSegment,
            ]}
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
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.divider,
  },
  compactSegment: { flexGrow: 1, paddingHorizontal: spacing.sm },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
