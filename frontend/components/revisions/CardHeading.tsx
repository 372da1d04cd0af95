import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';

/** The heading above a card, outside it. */
export function CardHeading({ title, annotation }: { title: string; annotation?: string }): ReactNode {
  return (
    <SectionHeader title={title} variant="label" style={styles.header}>
      {annotation !== undefined && (
        <Text variant="caption" color="onSurfaceMuted">
          {annotation}
        </Text>
      )}
    </SectionHeader>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs, paddingHorizontal: spacing.xs } });
