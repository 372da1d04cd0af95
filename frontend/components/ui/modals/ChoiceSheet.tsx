import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { ListRow } from '@/components/ui/ListRow';
import type { ChoiceProps } from '@/types/choice';

import type { ModalProps } from './ModalLayer';
import { Sheet } from './Sheet';

export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  ...modalProps
}: ChoiceProps<Value> & ModalProps): ReactNode {
  function chooseValue(chosenValue: Value): void {
    onChange(chosenValue);
    modalProps.onClose();
  }

  return (
    <Sheet {...modalProps} title={label}>
      <View role="radiogroup" aria-label={label}>
        <DividedRows>
          {choices.map((choice, index) => (
            <ListRow
              key={index}
              title={choice.label}
              subtitle={[choice.description, choice.detail].filter(Boolean).join(' · ') || undefined}
              isSelected={choice.value === value}
              onPress={() => chooseValue(choice.value)}
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
