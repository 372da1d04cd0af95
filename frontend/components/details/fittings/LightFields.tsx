import type { ReactNode } from 'react';

import type { SectionProps } from '@/components/details/types';
import { LIGHT_COLOR_LABELS } from '@/domain/design/designLabels';
import type { DesignValues } from '@/types/design';

import { type StyleChoice, StyleField } from './StyleField';

const COLOR_CHOICES: StyleChoice<DesignValues['colorTemperatureKelvin']>[] = [
  { value: 3000, label: LIGHT_COLOR_LABELS[3000], drawing: 'warmLight' },
  { value: 4000, label: LIGHT_COLOR_LABELS[4000], drawing: 'neutralLight' },
  { value: 6000, label: LIGHT_COLOR_LABELS[6000], drawing: 'coolLight' },
];

export function LightFields({ draft: { values, changeValues }, layout }: SectionProps): ReactNode {
  return (
    <StyleField
      label="Light colour"
      annotation={`${values.colorTemperatureKelvin} K`}
      choices={COLOR_CHOICES}
      value={values.colorTemperatureKelvin}
      cabin={layout.cabin}
      onChange={(colorTemperatureKelvin) => changeValues({ colorTemperatureKelvin })}
    />
  );
}
