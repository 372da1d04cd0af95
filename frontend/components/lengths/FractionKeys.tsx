import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const GLYPHS_BY_FRACTION = {
  '1/8': '⅛',
  '1/4': '¼',
  '3/8': '⅜',
  '1/2': '½',
  '5/8': '⅝',
  '3/4': '¾',
  '7/8': '⅞',
};

export function FractionKeys({ onPress }: { onPress: (fraction: string) => void }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {Object.entries(GLYPHS_BY_FRACTION).map(([fraction, glyph]) => (
        <Touchable
          key={fraction}
          aria-label={`${fraction} inch`}
          onPress={() => onPress(fraction)}
          style={styles.key}
        >
          <Text variant="subtitle">{glyph}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With this gap, all keys fit a 360-point window, and the last is partly visible at 320 points.
  keys: { flexGrow: 1, justifyContent: 'space-between', gap: 2 },
  key: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
}));
