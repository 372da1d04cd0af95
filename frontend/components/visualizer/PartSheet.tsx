import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/modals/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { formatPartName, listPartChoices, type PartChoice } from '@/domain/quotation/partChoices';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import type { CabinDesign } from '@/types/design';

interface PartSheetProps {
  design: CabinDesign;
  isVisible: boolean;
  onClose: () => void;
  /** Absent for a read-only design. */
  onChange?: (choice: PartChoice) => void;
}

/** Lists what a tap on the cabin would name, for those who cannot see or tap it. */
export function PartSheet({ design, isVisible, onClose, onChange }: PartSheetProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function changePart(choice: PartChoice): void {
    deferAction(() => onChange?.(choice));
    onClose();
  }

  return (
    <Sheet title="Finishes" isVisible={isVisible} onClose={onClose} onDismissed={runDeferredAction}>
      <View>
        {listPartChoices(design).map((choice) => {
          const button = onChange && (
            <TextButton
              label="Change"
              accessibilityLabel={`Change: ${choice.label}`}
              onPress={() => changePart(choice)}
            />
          );
          return (
            <ListRow
              key={choice.part}
              title={choice.label}
              subtitle={formatPartName(choice)}
              badge={isLargeText && button}
              trailing={!isLargeText && button}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
