import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { InsetLabel } from './InsetLabel';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface SelectBoxProps extends PropsWithChildren, Pick<FieldProps, 'label' | 'annotation'> {
  /** The chosen value, for screen readers. */
  valueLabel: string;
  leading?: ReactNode;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A button that looks like an input, shows the chosen value, and opens the choices. */
export function SelectBox({
  label,
  annotation,
  valueLabel,
  leading,
  isInvalid = false,
  onPress,
  children,
}: SelectBoxProps): ReactNode {
  const inputStyles = useInputStyles();

  return (
    <Touchable
      aria-label={`${label}: ${valueLabel}`}
      onPress={onPress}
      style={[inputStyles.box, isInvalid && inputStyles.invalidBox]}
    >
      {leading}
      <View style={styles.content}>
        <InsetLabel label={label} annotation={annotation} />
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingBottom: spacing.xs } });
