import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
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
        {choices.map((choice, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              title={choice.label}
              subtitle={[choice.description, choice.detail].filter(Boolean).join(' · ') || undefined}
              isSelected={choice.value === value}
              onPress={() => chooseValue(choice.value)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
