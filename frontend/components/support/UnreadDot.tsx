import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export function UnreadDot({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <View role="img" aria-label="Unread" style={[useStyles().dot, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
