import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import takeRightWhile from 'lodash/takeRightWhile';
import { type ReactNode, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** Asks before the screen is left with unsaved changes. To leave after saving, first render it with `false`. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const coveringRoutes = takeRightWhile(navigation.getState()?.routes, ({ key }) => key !== route.key);
    if (coveringRoutes.length > 0) {
      // iOS presents no dialog from a covered screen, so the navigation stops at this one.
      navigation.dispatch(StackActions.pop(coveringRoutes.length));
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
