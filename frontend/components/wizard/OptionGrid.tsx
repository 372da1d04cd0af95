import clamp from 'lodash/clamp';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useTileLabelHeight } from '@/components/ui/SelectableTile';
import { RING_INSET_POINTS } from '@/components/ui/SelectionRing';
import { useColumnMargin } from '@/components/ui/useColumnMargin';
import { spacing } from '@/config/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Size } from '@/types/size';

const TILE_WIDTH_POINTS = 108;
const MIN_TILE_HEIGHT_POINTS = 56;
const MAX_TILE_HEIGHT_POINTS = 132;
const MAX_ROW_COUNT = 3;
// Keeps the last row from wrapping after its height is rounded to device pixels.
const ROUNDING_TOLERANCE_POINTS = 1;
const TABLET_TILE_SCALE = 1.25;

interface OptionGridProps {
  label: string;
  /** A further row is added only if its tiles reach this height. */
  preferredTileHeight?: number;
  /** The tile that the grid opens on. */
  selectedIndex: number;
  /** A new value scrolls to `selectedIndex` again. */
  scrollKey: string;
  renderTiles: (size: Size) => ReactNode[];
}

/** A horizontally scrolling grid with as many rows as fit its height. */
export function OptionGrid({
  label,
  preferredTileHeight = MIN_TILE_HEIGHT_POINTS,
  selectedIndex,
  scrollKey,
  renderTiles,
}: OptionGridProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const columnMargin = useColumnMargin();
  const tileScale = columnMargin > 0 ? TABLET_TILE_SCALE : 1;

  const labelHeight = useTileLabelHeight();
  const minHeight = MIN_TILE_HEIGHT_POINTS + labelHeight;
  const gridHeight = layout?.height ?? minHeight;
  const preferredRowHeight = Math.max(preferredTileHeight, MIN_TILE_HEIGHT_POINTS * tileScale) + labelHeight;
  const rowCount = clamp(Math.floor(gridHeight / preferredRowHeight), 1, MAX_ROW_COUNT);
  const height = Math.min(Math.floor(gridHeight / rowCount - labelHeight), MAX_TILE_HEIGHT_POINTS);
  const width = TILE_WIDTH_POINTS * Math.max(fontScale, tileScale);
  const columnWidth = width + spacing.xs;
  const tiles = renderTiles({ width, height });
  const contentSize = {
    width: Math.ceil(tiles.length / rowCount) * columnWidth,
    height: rowCount * (height + labelHeight) + ROUNDING_TOLERANCE_POINTS,
  };

  const scrollToSelection = useLatestCallback(() => {
    const columnCenter = columnMargin + (Math.floor(selectedIndex / rowCount) + 0.5) * columnWidth;
    scrollViewRef.current?.scrollTo({ x: Math.max(columnCenter - windowWidth / 2, 0), animated: false });
  });
  useEffect(() => scrollToSelection(), [scrollKey, scrollToSelection]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={{ flexGrow: 1, minHeight, marginHorizontal: -columnMargin }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={{ paddingHorizontal: columnMargin + spacing.lg - RING_INSET_POINTS }}
      >
        <View style={[styles.columns, contentSize]}>{tiles}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexWrap: 'wrap', columnGap: spacing.xs },
});
