import type { PropsWithChildren, ReactNode } from 'react';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface SelectBoxProps extends PropsWithChildren {
  accessibilityLabel: string;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A button that looks like an input, shows the chosen value, and opens the choices. */
export function SelectBox({
  accessibilityLabel,
  isInvalid = false,
  onPress,
  children,
}: SelectBoxProps): ReactNode {
  const styles = useInputStyles();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalidBox]}
    >
      {children}
      <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
    </Touchable>
  );
}
