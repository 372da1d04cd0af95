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

/** Asks before the screen is left with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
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

  const discardDialog = (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );

  return { discardDialog, leaveScreen };
}
