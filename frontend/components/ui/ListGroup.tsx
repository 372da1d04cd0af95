import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows separated by dividers. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
