import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** An IconButton at the end of the header. */
  action?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <View style={[layoutStyles.column, styles.header]}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
