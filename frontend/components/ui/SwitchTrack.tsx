import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const THUMB_SIZE_POINTS = 22;
const THUMB_TRAVEL_POINTS = 16;
const THUMB_MARGIN_POINTS = 3;

/** The picture of a switch, for a row or pill that is itself the control. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_POINTS : 0, { duration: 150 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE_POINTS + THUMB_TRAVEL_POINTS + 2 * THUMB_MARGIN_POINTS,
    padding: THUMB_MARGIN_POINTS,
    borderRadius: radii.full,
    backgroundColor: colors.onSurfaceMuted,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE_POINTS,
    height: THUMB_SIZE_POINTS,
    borderRadius: radii.full,
    backgroundColor: colors.onOverlay,
  },
}));
