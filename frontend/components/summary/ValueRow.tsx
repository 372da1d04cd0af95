import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function ValueRow({ label, value, isTotal = false }: ValueRowProps): ReactNode {
  const isStacked = useIsLargeText();

  return (
    <View accessible style={!isStacked && styles.row}>
      <Text variant={isTotal ? 'subtitle' : 'caption'} color={isTotal ? 'onSurface' : 'onSurfaceMuted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'subtitle' : 'label'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
