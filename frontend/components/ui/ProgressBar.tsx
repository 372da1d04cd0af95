import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
