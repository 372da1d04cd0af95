import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { listSurfaceChoices, type SurfaceChoice } from '@/domain/quotation/surfaceChoices';
import type { CabinDesign } from '@/types/design';

interface SwatchGridProps {
  design: CabinDesign;
  rowCount?: number;
  gap?: number;
  borderRadius?: number;
  renderCaption?: (surface: SurfaceChoice) => ReactNode;
}

/** Fills its parent with one flat sample per surface. */
export function SwatchGrid({
  design,
  rowCount = 2,
  gap = 1,
  borderRadius = 0,
  renderCaption,
}: SwatchGridProps): ReactNode {
  const surfaces = listSurfaceChoices(design);

  return (
    <View style={[layoutStyles.fill, { gap }]}>
      {chunk(surfaces, Math.ceil(surfaces.length / rowCount)).map((rowSurfaces, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {rowSurfaces.map((surface) => (
            <View key={surface.part} style={[styles.tile, { borderRadius }]}>
              <SurfaceSwatch row={surface} design={design} style={styles.swatch} />
              {renderCaption?.(surface)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  tile: { flex: 1, overflow: 'hidden' },
  swatch: { flex: 1, borderWidth: 0 },
});
