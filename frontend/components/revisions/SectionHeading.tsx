import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';

export function SectionHeading({ title, annotation }: { title: string; annotation?: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      {annotation !== undefined && (
        <Text variant="caption" color="onSurfaceMuted">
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
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
