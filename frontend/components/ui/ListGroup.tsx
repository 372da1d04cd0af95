import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { Card } from './Card';
import { DividedRows } from './DividedRows';

/** A card of rows separated by dividers. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
