import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/config/theme';

import { Text } from './Text';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  variant?: 'subtitle' | 'label';
  style?: StyleProp<ViewStyle>;
}

/** A second-level heading. Its children are at the end of the row, or below a title that needs the width. */
export function SectionHeader({
  title,
  variant = 'subtitle',
  style,
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant={variant} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
