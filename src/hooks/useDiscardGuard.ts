import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back Close, Android Back and swipe-back while the screen has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    /** True while the user is being asked whether to discard the changes. */
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Call after a successful save, before navigating away. */
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
