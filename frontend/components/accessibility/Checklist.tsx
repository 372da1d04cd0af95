import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { ACCESSIBILITY_DISCLAIMER, STANDARD_NAMES } from '@/domain/cabin/accessibility/checklist';
import { useAccessibilityChecklist } from '@/hooks/design/useAccessibilityChecklist';
import type { CabinDesign, DesignValues } from '@/types/design';

import { ChecklistRow } from './ChecklistRow';

const STANDARD_CHOICES = (['en8170', 'ada'] as const).map((value) => ({
  value,
  label: STANDARD_NAMES[value],
}));

export interface ChecklistProps {
  design: CabinDesign;
  /** Receives a fix or another standard. Without it, the checklist is read-only. */
  onChange?: (changes: Partial<DesignValues>) => void;
}

export function Checklist({ title, design, onChange }: ChecklistProps & { title: string }): ReactNode {
  const { standard, standardName, items } = useAccessibilityChecklist(design);

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="subtitle">
          {title}
        </Text>
        {onChange ? (
          <SegmentedControl
            label="Accessibility standard"
            choices={STANDARD_CHOICES}
            value={standard}
            isCompact
            onChange={(accessibilityStandard) => onChange({ accessibilityStandard })}
          />
        ) : (
          <Badge label={standardName} tone="neutral" />
        )}
      </View>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <Divider />}
          <ChecklistRow item={item} onFix={onChange} />
        </Fragment>
      ))}
      <Text variant="caption" color="onSurfaceMuted">
        {ACCESSIBILITY_DISCLAIMER}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
});
