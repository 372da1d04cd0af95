import type { ReactNode } from 'react';

import { TileField } from '@/components/ui/TileField';
import type { BuildableCabin } from '@/domain/cabinLayout/types';
import type { Choice, ChoiceProps } from '@/types/choice';

import type { DrawingName } from './fittingDrawings';
import { FittingSwatch } from './FittingSwatch';

export interface StyleChoice<Value> extends Choice<Value> {
  drawing: DrawingName;
}

interface StyleFieldProps<Value> extends ChoiceProps<Value> {
  choices: readonly StyleChoice<Value>[];
  annotation?: string;
  cabin: BuildableCabin;
}

/** The styles of one fitting, each drawn on the cabin's wall. */
export function StyleField<Value>({
  choices,
  value,
  onChange,
  cabin,
  ...fieldProps
}: StyleFieldProps<Value>): ReactNode {
  const tiles = choices.map((choice) => ({
    label: choice.label,
    picture: <FittingSwatch drawing={choice.drawing} cabin={cabin} />,
    isSelected: choice.value === value,
    onPress: (): void => onChange(choice.value),
  }));

  return <TileField {...fieldProps} variant="swatch" tiles={tiles} />;
}
