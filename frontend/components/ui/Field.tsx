import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as a counter or "Optional". */
  annotation?: string;
}

/** The hint and error below any form control, and the label above one that has no InsetLabel. */
export function Field({
  label,
  hint,
  error,
  annotation,
  children,
}: PropsWithChildren<Partial<FieldProps>>): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {annotation !== undefined && (
            <Text variant="caption" color="onSurfaceMuted">
              {annotation}
            </Text>
          )}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="onSurfaceMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
