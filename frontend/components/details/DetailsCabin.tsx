import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { CabinView } from '@/components/cabin/CabinView';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { type EditedPart, getDetailsView } from '@/domain/cabin/detailsView';
import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import type { CabinDesign } from '@/types/design';

import { DimensionLines } from './size/DimensionLines';

interface DetailsCabinProps {
  design: CabinDesign;
  part: EditedPart;
  height: number;
  /** The height of the header that covers the top of the view. */
  topInset: number;
}

/** The live cabin, with the camera on the part that is being edited. */
export function DetailsCabin({ design, part, height, topInset }: DetailsCabinProps): ReactNode {
  const { width } = useWindowDimensions();
  const [hasRenderer, setHasRenderer] = useState(true);
  const { preset, facedWall, isDoorOpen, ...partFraming } = getDetailsView(part, resolveCabin(design));
  const view = {
    design,
    preset,
    facedWall,
    framing: { ...partFraming, topInsetFraction: topInset / height },
  };

  return (
    <>
      {/* The dimension lines are drawn for a fixed camera. */}
      <CabinView
        {...view}
        isDoorOpen={isDoorOpen}
        isInteractive={part !== 'size'}
        fallbackTopInset={topInset}
        onUnavailable={() => setHasRenderer(false)}
        style={layoutStyles.fill}
      />
      {part === 'size' && hasRenderer && <DimensionLines view={{ ...view, size: { width, height } }} />}
    </>
  );
}
