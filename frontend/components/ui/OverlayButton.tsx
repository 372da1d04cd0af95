import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { OverlayLabel } from './OverlayLabel';
import { Touchable } from './Touchable';

interface OverlayButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  /** A round button whose label is for screen readers only. */
  isIconOnly?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A dark pill over the 3D view or a photograph. */
export function OverlayButton({
  label,
  onPress,
  icon,
  iconColor = 'onOverlay',
  isIconOnly = false,
  isChecked,
  isDisabled = false,
  trailing,
  style,
}: OverlayButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isIconOnly && styles.pill, style]}
    >
      {icon && (
        <Icon name={icon} size={isIconOnly ? 22 : 18} color={isDisabled ? 'onOverlayDisabled' : iconColor} />
      )}
      {!isIconOnly && <OverlayLabel>{label}</OverlayLabel>}
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  pill: { paddingHorizontal: spacing.md },
}));
