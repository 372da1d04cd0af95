import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { Banner } from './Banner';
import { layoutStyles } from './layoutStyles';

/** A banner for display above a screen's content. */
export function FloatingBanner(props: Omit<ComponentProps<typeof Banner>, 'style'>): ReactNode {
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <Banner {...props} style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  banner: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.2)' },
});
