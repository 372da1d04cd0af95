import { type ReactNode, useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ChoiceSheet } from '@/components/ui/modals/ChoiceSheet';
import type { ChoiceProps } from '@/types/choice';

/** A row that shows a preference and opens its choices. */
export function PreferenceRow<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, choices, value } = choiceProps;

  return (
    <>
      <ListRow
        title={label}
        icon={icon}
        value={choices.find((choice) => choice.value === value)?.label}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet {...choiceProps} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
