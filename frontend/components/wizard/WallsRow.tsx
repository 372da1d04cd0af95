import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/config/theme';
import { describeWalls, listFinishedWalls } from '@/domain/design/walls';
import type { CabinDesign, WallLayoutName, WallSide } from '@/types/design';

import { SWATCH_SIZE_POINTS } from './SwatchButton';
import { WallLayoutPicker } from './WallLayoutPicker';

interface WallsRowProps {
  design: CabinDesign;
  onSelectWalls: (sides: WallSide[]) => void;
  onSelectLayout: (layout: WallLayoutName | null) => void;
}

function getUnavailableReason(design: CabinDesign): string | undefined {
  const materials = listFinishedWalls(design).map((side) => design.walls[side]?.material);
  if (materials.includes(undefined)) {
    return 'Choose a finish to see the panel layouts';
  }
  const hasPanels = materials.some((material) => material !== 'existing' && material !== 'clearGlass');
  return hasPanels ? undefined : 'Only new, solid walls have a panel layout';
}

/** The row below the wall options: the panel layouts or, while some walls have no finish, a link to them. */
export function WallsRow({ design, onSelectWalls, onSelectLayout }: WallsRowProps): ReactNode {
  const sides = listFinishedWalls(design);
  const blankSides = sides.filter((side) => !design.walls[side]);

  if (blankSides.length > 0 && blankSides.length < sides.length) {
    return (
      <Banner
        tone="primary"
        icon="information-circle-outline"
        message={`${describeWalls(blankSides)}: no finish yet.`}
        action={{ label: 'Choose', onPress: () => onSelectWalls(blankSides) }}
        style={styles.notice}
      />
    );
  }
  return (
    <WallLayoutPicker
      selectedLayout={design.wallLayout}
      unavailableReason={getUnavailableReason(design)}
      onSelect={onSelectLayout}
    />
  );
}

// The height of the layouts, so that the 3D view is not resized when they replace the notice.
const styles = StyleSheet.create({ notice: { minHeight: SWATCH_SIZE_POINTS, marginHorizontal: spacing.lg } });
