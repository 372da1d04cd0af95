import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { SelectionMarker } from './SelectionMarker';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  label: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button that shows its children as a pictogram, above a label and a description. */
export function ChoiceCard({
  label,
  description,
  isSelected,
  style,
  children,
  ...props
}: PropsWithChildren<ChoiceCardProps>): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${description}`}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...props}
    >
      <View style={styles.pictogram}>{children}</View>
      <Text variant="label" align="center">
        {label}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {description}
      </Text>
      {isSelected && <SelectionMarker />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  pictogram: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs },
}));
