import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/config/theme';
import type { ChecklistItem, FixChanges } from '@/domain/cabin/accessibility/types';
import { useFontScale } from '@/hooks/ui/useFontScale';

// Scaled by the text size, so that the fix wraps below the text before a word breaks.
const MIN_RESULT_WIDTH_POINTS = 170;

interface ChecklistRowProps {
  item: ChecklistItem;
  onFix?: (changes: FixChanges) => void;
}

export function ChecklistRow({ item: { label, isMet, detail, fix }, onFix }: ChecklistRowProps): ReactNode {
  const flexBasis = MIN_RESULT_WIDTH_POINTS * useFontScale();

  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${isMet ? 'met' : 'not met'}. ${detail}`}
        style={[styles.result, { flexBasis }]}
      >
        <InlineIcon
          name={isMet ? 'checkmark-circle' : 'alert-circle'}
          size={22}
          color={isMet ? 'success' : 'warning'}
        />
        <View style={[styles.texts, isMet && styles.inlineTexts]}>
          <Text variant="label">{label}</Text>
          <Text variant="caption" color={isMet ? 'onSurfaceMuted' : 'warning'}>
            {detail}
          </Text>
        </View>
      </View>
      {fix && onFix && (
        <Button label={fix.label} variant="tonal" isCompact onPress={() => onFix(fix.changes)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  result: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
