import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { ChoiceTile, type ChoiceTileProps } from './ChoiceTile';
import { Field } from './Field';
import { useIsLargeText } from './useIsLargeText';

const LARGE_TEXT_COLUMN_COUNT = 2;

export type Tile = Omit<ChoiceTileProps, 'variant' | 'role'>;

interface TileFieldProps extends Pick<ChoiceTileProps, 'variant' | 'role'> {
  label: string;
  annotation?: string;
  tiles: Tile[];
  columnCount?: number;
}

/** A labeled grid of pictured choices, followed by the reason for each one that is dimmed. */
export function TileField({
  label,
  annotation,
  tiles,
  columnCount,
  variant,
  role,
}: TileFieldProps): ReactNode {
  const widthPercent = 100 / (useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : (columnCount ?? tiles.length));
  const reasons = uniq(compact(tiles.map(({ disabledReason }) => disabledReason)));

  return (
    <Field label={label} annotation={annotation} hint={reasons.join(' ') || undefined}>
      <View role={role === 'checkbox' ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
        {tiles.map((tile) => (
          <View key={tile.label} style={[styles.cell, { width: `${Math.floor(widthPercent * 10) / 10}%` }]}>
            <ChoiceTile {...tile} variant={variant} role={role} />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
