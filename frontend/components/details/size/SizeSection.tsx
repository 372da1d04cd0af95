import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdjustmentList } from '@/components/details/AdjustmentList';
import { LengthField } from '@/components/lengths/LengthField';
import { LengthFieldRow } from '@/components/lengths/LengthFieldRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import type { CabinDetailsDraft } from '@/hooks/design/useCabinDetailsDraft';
import type { Choice } from '@/types/choice';
import type { CabinDesign, CabinSize, LengthUnits } from '@/types/design';

import { AccessibilityEntry } from './AccessibilityEntry';
import { SizePresetPicker } from './SizePresetPicker';

const MIN_FIELD_WIDTH_POINTS = 104;

const UNIT_CHOICES: Choice<LengthUnits>[] = [
  { value: 'millimeters', label: 'mm' },
  { value: 'inches', label: 'ft, in' },
];

const FIELD_ROWS: { name: keyof CabinSize; label: string }[][] = [
  [
    { name: 'cabinWidthMm', label: 'Width' },
    { name: 'cabinDepthMm', label: 'Depth' },
    { name: 'cabinHeightMm', label: 'Height' },
  ],
  [
    { name: 'doorWidthMm', label: 'Door width' },
    { name: 'doorHeightMm', label: 'Door height' },
  ],
];

interface SizeSectionProps {
  draft: CabinDetailsDraft;
  /** Undefined while the catalog loads. */
  design: CabinDesign | undefined;
}

export function SizeSection({ draft, design }: SizeSectionProps): ReactNode {
  const { units } = usePreferences();

  return (
    <View style={styles.section}>
      <SizePresetPicker size={draft.values} onSelect={draft.changeValues} />
      <SectionHeader title="Inside the cabin" variant="label">
        <SegmentedControl
          label="Units"
          choices={UNIT_CHOICES}
          value={units}
          isCompact
          onChange={draft.changeUnits}
        />
      </SectionHeader>
      {FIELD_ROWS.map((fields, rowIndex) => (
        <LengthFieldRow key={rowIndex} minFieldWidth={MIN_FIELD_WIDTH_POINTS}>
          {fields.map(({ name, label }) => (
            <LengthField key={name} label={label} {...draft.getFieldProps(name)} />
          ))}
        </LengthFieldRow>
      ))}
      {design && <AccessibilityEntry design={design} onChange={draft.changeValues} />}
      {design && <AdjustmentList adjustments={resolveCabin(design).adjustments} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: -spacing.xs },
});
