import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface AboutButtonProps {
  optionName: string;
  /** The height of the tile's picture, in whose bottom left corner the button is. */
  pictureHeight: number;
  isIconOnly: boolean;
  onPress: () => void;
}

export function AboutButton({ optionName, pictureHeight, isIconOnly, onPress }: AboutButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`About ${optionName}`}
      onPress={onPress}
      style={[styles.target, { top: pictureHeight - sizes.touchTarget }]}
    >
      <View style={styles.pill}>
        <Icon name="information-circle-outline" size={16} color="onOverlaySelected" />
        {!isIconOnly && (
          <OverlayLabel variant="captionStrong" color="onOverlaySelected" style={styles.label}>
            About
          </OverlayLabel>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingLeft: 9,
    paddingBottom: 9,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overlaySelected,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.25)',
  },
  label: { paddingHorizontal: 3, fontSize: 12, lineHeight: 16 },
}));
