import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';

import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs at the tap, for work that presents nothing. */
  onBeforeDismiss?: () => void;
  /** Runs after the sheet has been dismissed, so it may open a dialog, a picker or the share sheet. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  isVisible: boolean;
  onClose: () => void;
}

export function ActionSheet({ title, actions, isVisible, onClose }: ActionSheetProps): ReactNode {
  const { deferAction, runDeferredAction } = useDeferredAction();

  function chooseAction(action: SheetAction): void {
    // The rows stay on screen while the sheet closes, so a double tap would run the action twice.
    if (!isVisible) {
      return;
    }
    action.onBeforeDismiss?.();
    deferAction(action.onPress);
    onClose();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onDismissed={runDeferredAction}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
