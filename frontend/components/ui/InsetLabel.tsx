import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import type { FieldProps } from './Field';
import { Text } from './Text';

/** The first line of a text or select field's box. */
export function InsetLabel({ label, annotation }: Pick<FieldProps, 'label' | 'annotation'>): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {label}
      </Text>
      {annotation !== undefined && (
        <Text variant="caption" color="onSurfaceMuted" style={styles.text}>
          {annotation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingTop: spacing.sm,
  },
  text: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
