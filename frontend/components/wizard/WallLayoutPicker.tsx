import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { radii } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { LAYOUT_CHOICES } from '@/domain/catalog/catalogChoices';
import { WALL_LAYOUT_NAMES } from '@/domain/design/walls';
import type { WallLayoutName } from '@/types/design';

import { SwatchButton } from './SwatchButton';
import { SwatchRow } from './SwatchRow';

const ROW_LABELS = { title: 'Layout', label: 'Panel layout' };
const LAYOUTS = [null, ...WALL_LAYOUT_NAMES];

/** The joints of each layout, in a 36 × 36 view box. */
const JOINT_PATHS: Record<WallLayoutName, string> = {
  threePanels: 'M12 0v36M24 0v36',
  twoPanels: 'M18 0v36',
  centerFeature: 'M7 0v36M29 0v36',
  horizontalBands: 'M0 9h36M0 18h36M0 27h36',
  fluted: 'M4.5 0v36M9 0v36M13.5 0v36M18 0v36M22.5 0v36M27 0v36M31.5 0v36',
  wainscot: 'M0 21h36M5 5h11v12H5zM20 5h11v12H20zM5 25h11v6H5zM20 25h11v6H20z',
  grid: 'M12 0v36M24 0v36M0 12h36M0 24h36',
};

function getLayoutLabel(layout: WallLayoutName | null): string {
  return LAYOUT_CHOICES.wall.find(({ value }) => value === layout)?.label ?? 'Automatic';
}

interface LayoutSwatchProps {
  layout: WallLayoutName | null;
  isSelected: boolean;
  onSelect: (layout: WallLayoutName | null) => void;
}

const LayoutSwatch = memo(function LayoutSwatch({
  layout,
  isSelected,
  onSelect,
}: LayoutSwatchProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';

  return (
    <SwatchButton
      label={getLayoutLabel(layout)}
      borderRadius={radii.small}
      isSelected={isSelected}
      onPress={() => onSelect(layout)}
    >
      {layout ? (
        <Svg width="100%" height="100%" viewBox="0 0 36 36">
          <Path d={JOINT_PATHS[layout]} fill="none" stroke={colors[color]} strokeWidth={1.2} />
        </Svg>
      ) : (
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1}>
          Auto
        </Text>
      )}
    </SwatchButton>
  );
});

interface WallLayoutPickerProps {
  /** Null gives each wall its option's own layout. */
  selectedLayout: WallLayoutName | null;
  /** Replaces the layouts while no wall is paneled. */
  unavailableReason: string | undefined;
  onSelect: (layout: WallLayoutName | null) => void;
}

export function WallLayoutPicker({
  selectedLayout,
  unavailableReason,
  onSelect,
}: WallLayoutPickerProps): ReactNode {
  if (unavailableReason !== undefined) {
    return <SwatchRow {...ROW_LABELS} caption={unavailableReason} />;
  }
  return (
    <SwatchRow
      {...ROW_LABELS}
      caption={getLayoutLabel(selectedLayout)}
      selectedIndex={LAYOUTS.indexOf(selectedLayout)}
    >
      {LAYOUTS.map((layout) => (
        <LayoutSwatch
          key={String(layout)}
          layout={layout}
          isSelected={layout === selectedLayout}
          onSelect={onSelect}
        />
      ))}
    </SwatchRow>
  );
}
