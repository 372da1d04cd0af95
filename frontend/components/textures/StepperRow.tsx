import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

const MIN_LABEL_WIDTH_POINTS = 72;

/** A setting, followed by the IconButtons that change it in steps. */
export function StepperRow({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value?: string }>): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_LABEL_WIDTH_POINTS * useFontScale();

  return (
    <View role="toolbar" aria-label={label} style={styles.row}>
      <View accessible style={[styles.texts, { flexBasis }]}>
        <Text variant="captionStrong">{label}</Text>
        {value !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {value}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flexGrow: 1, paddingLeft: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.xs },
}));
