import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import takeRightWhile from 'lodash/takeRightWhile';
import { type ReactNode, useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuard {
  /** The screen must render this. */
  discardDialog: ReactNode;
  /** Dispatches `action`, by default "go back", without asking. Does nothing if the user has already left. */
  leaveScreen: (action?: NavigationAction) => void;
}

/** Asks before the screen is left with unsaved changes. `onDiscard` removes a stored copy of them. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const coveringRoutes = takeRightWhile(navigation.getState()?.routes, ({ key }) => key !== route.key);
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else if (coveringRoutes.length > 0) {
      // iOS presents no dialog from a covered screen, so the navigation stops at this one.
      navigation.dispatch(StackActions.pop(coveringRoutes.length));
    } else {
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(action?: NavigationAction): void {
    if (navigation.isFocused()) {
      isLeavingRef.current = true;
      navigation.dispatch(action ?? CommonActions.goBack());
    }
  }

  function discardChanges(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
      onDiscard?.();
    }
  }

  const discardDialog = (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={discardChanges}
    />
  );

  return { discardDialog, leaveScreen };
}
