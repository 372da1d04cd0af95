import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { typography } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLengthValue } from '@/domain/cabin/lengths';
import { projectDimensions } from '@/scene/camera/projectDimensions';
import type { CameraView } from '@/scene/camera/viewPose';
import { CAMERA_TRANSITION_MS } from '@/scene/runtime/viewMotion';

const END_RADIUS_POINTS = 2;
const LABEL_OFFSET_POINTS = { x: 8, y: 14 };

/** The cabin's width, depth and height, drawn over the 3D view of `view`. Its size is in points. */
export function DimensionLines({ view }: { view: CameraView }): ReactNode {
  const { colors } = useTheme();
  const { units } = usePreferences();
  const { fontFamily, fontSize } = typography.captionStrong;

  return (
    <Animated.View aria-hidden entering={FadeIn.delay(CAMERA_TRANSITION_MS)} style={styles.overlay}>
      <Svg {...view.size}>
        {projectDimensions(view).map(({ lengthMm, start, end }, index) => {
          const middleX = (start.x + end.x) / 2;
          const isOnRight = middleX > view.size.width / 2;
          return (
            <G key={index} fill={colors.onOverlay}>
              <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={colors.onOverlay} />
              <Circle cx={start.x} cy={start.y} r={END_RADIUS_POINTS} />
              <Circle cx={end.x} cy={end.y} r={END_RADIUS_POINTS} />
              <SvgText
                x={middleX + (isOnRight ? LABEL_OFFSET_POINTS.x : -LABEL_OFFSET_POINTS.x)}
                y={(start.y + end.y) / 2 + LABEL_OFFSET_POINTS.y}
                textAnchor={isOnRight ? 'start' : 'end'}
                fontFamily={fontFamily}
                fontSize={fontSize}
              >
                {formatLengthValue(lengthMm, units)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
