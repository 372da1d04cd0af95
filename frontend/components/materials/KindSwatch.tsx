import range from 'lodash/range';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { StoredImage } from '@/components/media/StoredImage';
import type { MaterialKind } from '@/domain/materials/materialForm';
import type { MaterialAppearance } from '@/domain/materials/materialPreview';

/** A sphere's highlight and surface relief, in a 48 x 48 view box. */
interface Shading {
  highlight: { cx: number; cy: number; rx: number; ry: number; opacity: number };
  relief?: ReactNode;
}

const LINE_OFFSETS = range(3, 48, 4);
const GRAIN_PATH = LINE_OFFSETS.map((x) => `M${x} 0q${(x % 3) + 1} 12 0 24t0 24`).join('');
const WEAVE_PATH = LINE_OFFSETS.map((offset) => `M${offset} 0v48M0 ${offset}h48`).join('');
const MATT_HIGHLIGHT = { cx: 17, cy: 14, rx: 22, ry: 22, opacity: 0.2 };
const SATIN_HIGHLIGHT = { cx: 17, cy: 14, rx: 15, ry: 15, opacity: 0.35 };

const SHADINGS: Record<MaterialKind, Shading> = {
  polishedStone: { highlight: { cx: 16, cy: 13, rx: 8, ry: 8, opacity: 1 } },
  honedStone: { highlight: MATT_HIGHLIGHT },
  wood: {
    highlight: SATIN_HIGHLIGHT,
    relief: <Path d={GRAIN_PATH} fill="none" stroke="black" strokeOpacity={0.2} />,
  },
  brushedMetal: { highlight: { cx: 18, cy: 24, rx: 9, ry: 70, opacity: 0.8 } },
  glass: {
    highlight: SATIN_HIGHLIGHT,
    relief: <Path d="M0 0h48v4L0 36z" fill="white" fillOpacity={0.28} />,
  },
  laminate: { highlight: MATT_HIGHLIGHT },
  vinyl: { highlight: SATIN_HIGHLIGHT },
  rubber: { highlight: { ...MATT_HIGHLIGHT, opacity: 0.05 } },
  textile: {
    highlight: MATT_HIGHLIGHT,
    relief: <Path d={WEAVE_PATH} fill="none" stroke="black" strokeOpacity={0.25} />,
  },
};

/** The sample on a sphere with the shine of `kind`. Its parent clips it to a circle. */
export function KindSwatch({
  kind,
  appearance,
}: {
  kind: MaterialKind;
  appearance: MaterialAppearance;
}): ReactNode {
  const highlightId = useId();
  const shadowId = useId();
  const { highlight, relief } = SHADINGS[kind];

  return (
    <>
      <StoredImage
        fileId={appearance.textureFileId ?? null}
        placeholderColor={appearance.baseColor}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" viewBox="0 0 48 48" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={highlightId}>
            <Stop offset={0.15} stopColor="white" />
            <Stop offset={1} stopColor="white" stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={shadowId} cx="38%" cy="32%" r="75%">
            <Stop offset={0.45} stopColor="black" stopOpacity={0} />
            <Stop offset={1} stopColor="black" stopOpacity={0.42} />
          </RadialGradient>
        </Defs>
        {relief}
        <Rect width={48} height={48} fill={`url(#${shadowId})`} />
        <Ellipse {...highlight} fill={`url(#${highlightId})`} />
      </Svg>
    </>
  );
}
