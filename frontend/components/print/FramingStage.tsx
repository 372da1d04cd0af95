import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatDimensions } from '@/domain/cabin/lengths';
import type { PanelSize } from '@/domain/images/printFraming';
import type { PrintFraming } from '@/hooks/images/usePrintFraming';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Size } from '@/types/size';

import { MovablePrint } from './MovablePrint';

const SIDE_MARGIN_POINTS = 24;
const LABEL_ROW_POINTS = 32;
const MAX_LABEL_SCALE = 1.5;

/** Centers the largest rectangle of the panel's proportions that leaves room for the labels. */
function computeFrame(stageSize: Size, panel: PanelSize): LayoutRectangle {
  const pointsPerMm = Math.min(
    (stageSize.width - 2 * SIDE_MARGIN_POINTS) / panel.widthMm,
    (stageSize.height - 2 * LABEL_ROW_POINTS) / panel.depthMm,
  );
  const width = panel.widthMm * pointsPerMm;
  const height = panel.depthMm * pointsPerMm;
  return { x: (stageSize.width - width) / 2, y: (stageSize.height - height) / 2, width, height };
}

function FrameLabel({ icon, text }: { icon?: IconName; text: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={16} color="onOverlay" />}
      <Text variant="label" color="onOverlay" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {text}
      </Text>
    </View>
  );
}

/** The print behind an outline of the ceiling panel. It fills its parent. */
export function FramingStage({ framing }: { framing: PrintFraming }): ReactNode {
  const styles = useStyles();
  const { units } = usePreferences();
  const [stageSize, setStageSize] = useState<Size>();
  const { panel } = framing;
  const frame = stageSize && computeFrame(stageSize, panel);

  return (
    <View
      testID="framing-stage"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
      style={styles.stage}
    >
      {frame && (
        <>
          <MovablePrint framing={framing} frame={frame} />
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.mask,
              { borderWidth: frame.x, borderTopWidth: frame.y, borderBottomWidth: frame.y },
            ]}
          />
          <FrameLabel icon="arrow-up" text="Door side" />
          <View testID="print-frame" style={[styles.outline, { width: frame.width, height: frame.height }]} />
          <FrameLabel text={formatDimensions([panel.widthMm, panel.depthMm], units)} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sceneBackground,
  },
  // Dark enough for the labels to keep a contrast of 4.5 over a white image.
  mask: { borderColor: 'rgba(15, 23, 42, 0.62)', pointerEvents: 'none' },
  outline: { borderWidth: 2, borderColor: colors.onOverlay, pointerEvents: 'none' },
  label: {
    minHeight: LABEL_ROW_POINTS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
}));
