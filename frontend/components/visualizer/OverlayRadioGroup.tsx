import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Choice, ChoiceProps } from '@/types/choice';

interface OverlayRadioGroupProps<Value> extends ChoiceProps<Value>, PropsWithChildren {
  renderChoice: (choice: Choice<Value>, color: ColorName) => ReactNode;
}

/** A dark pill of choices, after `children`. `onChange` is also called for the selected choice. */
export function OverlayRadioGroup<Value>({
  label,
  choices,
  value,
  onChange,
  renderChoice,
  children,
}: OverlayRadioGroupProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {children}
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {renderChoice(choice, isSelected ? 'onOverlaySelected' : 'onOverlay')}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2 + spacing.xs,
    backgroundColor: colors.overlay,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.overlaySelected },
}));
