import type { ReactNode } from 'react';

import { Field, type FieldProps } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  CONTROL_PANEL_SIDE_LABELS,
  HANDRAIL_LABELS,
  LIGHT_COLOR_LABELS,
  MIRROR_LABELS,
} from '@/domain/design/designLabels';
import type { ChoiceProps } from '@/types/choice';
import type { DesignValues } from '@/types/design';

export type Fittings = Pick<
  DesignValues,
  'handrailStyle' | 'mirrorStyle' | 'controlPanelSide' | 'colorTemperatureKelvin'
>;

const HANDRAIL_CHOICES = (['none', 'round', 'flat'] as const).map((value) => ({
  value,
  label: HANDRAIL_LABELS[value],
}));
const MIRROR_CHOICES = (['none', 'half', 'full'] as const).map((value) => ({
  value,
  label: MIRROR_LABELS[value],
}));
const SIDE_CHOICES = (['left', 'right'] as const).map((value) => ({
  value,
  label: CONTROL_PANEL_SIDE_LABELS[value],
}));
const LIGHT_COLOR_CHOICES = ([3000, 4000, 6000] as const).map((value) => ({
  value,
  label: LIGHT_COLOR_LABELS[value],
  description: `${value} K`,
}));

function SegmentedField<Value>({
  annotation,
  ...choiceProps
}: ChoiceProps<Value> & Pick<FieldProps, 'annotation'>): ReactNode {
  return (
    <Field label={choiceProps.label} annotation={annotation}>
      <SegmentedControl {...choiceProps} />
    </Field>
  );
}

interface FittingFieldsProps {
  fittings: Fittings;
  onChange: (changes: Partial<Fittings>) => void;
}

export function FittingFields({ fittings, onChange }: FittingFieldsProps): ReactNode {
  return (
    <>
      <SegmentedField
        label="Handrail"
        choices={HANDRAIL_CHOICES}
        value={fittings.handrailStyle}
        onChange={(handrailStyle) => onChange({ handrailStyle })}
      />
      <SegmentedField
        label="Mirror"
        choices={MIRROR_CHOICES}
        value={fittings.mirrorStyle}
        onChange={(mirrorStyle) => onChange({ mirrorStyle })}
      />
      <SegmentedField
        label="Control panel"
        annotation="Seen from the landing"
        choices={SIDE_CHOICES}
        value={fittings.controlPanelSide}
        onChange={(controlPanelSide) => onChange({ controlPanelSide })}
      />
      <SegmentedField
        label="Light colour"
        choices={LIGHT_COLOR_CHOICES}
        value={fittings.colorTemperatureKelvin}
        onChange={(colorTemperatureKelvin) => onChange({ colorTemperatureKelvin })}
      />
    </>
  );
}
