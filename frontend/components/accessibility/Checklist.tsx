import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { DividedRows } from '@/components/ui/DividedRows';
import { SectionHeader } from '@/components/ui/SectionHeader';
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
      <SectionHeader title={title} style={styles.header}>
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
      </SectionHeader>
      <DividedRows>
        {items.map((item) => (
          <ChecklistRow key={item.label} item={item} onFix={onChange} />
        ))}
      </DividedRows>
      <Text variant="caption" color="onSurfaceMuted">
        {ACCESSIBILITY_DISCLAIMER}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.xs } });
