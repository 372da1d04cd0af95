import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cardShadow, radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
}));
