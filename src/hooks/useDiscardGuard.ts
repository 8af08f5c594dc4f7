import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  confirmExit(): void;
  cancelExit(): void;
  /** Call after a successful save, before navigating away. */
  allowExit(): void;
}

/** Holds the close button, the back button and the back gesture until `DiscardDialog` is answered. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isAsking: pendingAction !== null,
    confirmExit: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelExit: () => setPendingAction(null),
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
