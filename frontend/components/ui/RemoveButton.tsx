import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RemoveButtonProps {
  label: string;
  /** The diameter of the visible disc. */
  size?: number;
  onPress: () => void;
}

/** A cross in the top right corner of the picture that it removes. */
export function RemoveButton({ label, size = 24, onPress }: RemoveButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon name="close" size={16} color="onOverlay" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
}));
