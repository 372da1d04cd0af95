import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';

/** Fields side by side. They wrap below `minFieldWidth`, which grows with the text size. */
export function FieldRow({
  minFieldWidth,
  children,
}: PropsWithChildren<{ minFieldWidth: number }>): ReactNode {
  const flexBasis = minFieldWidth * useFontScale();

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
