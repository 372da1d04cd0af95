import type { ReactNode } from 'react';

import { CabinView } from '@/components/cabin/CabinView';
import { usePreviewHeight } from '@/components/cabin/PreviewFormLayout';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { findSingleSideWall } from '@/domain/design/walls';
import {
  buildMaterialPreview,
  type MaterialAppearance,
  type MaterialTarget,
} from '@/domain/materials/materialPreview';
import { useStableValue } from '@/hooks/ui/useStableValue';

const VIEWS = {
  wall: { preset: 'corner', zoom: 3.3, centerHeightMm: 850 },
  floor: { preset: 'floor', zoom: 1 },
} as const;

interface MaterialCabinProps {
  target: MaterialTarget;
  appearance: MaterialAppearance;
  /** The height of the header that covers the top of the view. */
  topInset?: number;
}

/** The project's live cabin, with the camera on the material that is being made. */
export function MaterialCabin({ target, appearance, topInset = 0 }: MaterialCabinProps): ReactNode {
  const { preset, ...closeUp } = VIEWS[target.surface];
  const topInsetFraction = topInset / usePreviewHeight(topInset);
  // Typing a name must render no frame.
  const view = useStableValue({
    design: buildMaterialPreview(target, appearance),
    framing: { ...closeUp, topInsetFraction },
  });

  return (
    <CabinView
      {...view}
      preset={preset}
      facedWall={target.surface === 'wall' ? findSingleSideWall(target.walls) : undefined}
      isInteractive
      fallbackTopInset={topInset}
      style={layoutStyles.fill}
    />
  );
}
