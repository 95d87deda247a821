import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Lifts the guard and runs `navigate`, by default going back. Only the first call counts. */
type Leave = (navigate?: () => void) => void;

export interface LeaveGuard {
  leave: Leave;
  /** Whether `leave` was called. It is true at once, so it can stop the second tap of a double tap. */
  hasLeft(): boolean;
}

/** While `isBlocking`, every way out of the screen calls `onBlocked` instead of navigating. */
export function useLeaveGuard(isBlocking: boolean, onBlocked: (leave: Leave) => void): LeaveGuard {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  const hasLeft = useRef(false);

  function leave(navigate = goBack): void {
    if (hasLeft.current) return;
    hasLeft.current = true;
    setExit({ navigate });
  }

  usePreventRemove(isBlocking && exit === null, () => onBlocked(leave));
  // Navigating from an effect guarantees that the navigator has seen the guard lifted.
  useEffect(() => exit?.navigate(), [exit]);

  return { leave, hasLeft: () => hasLeft.current };
}

/** Asks "Discard changes?" while `isDirty`. `onDiscard` must call `leave` when it is done. */
export function useDiscardGuard(
  isDirty: boolean,
  onDiscard = (leave: Leave): void => leave(),
): LeaveGuard {
  const { showDialog } = useOverlays();
  return useLeaveGuard(isDirty, (leave) =>
    showDialog({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      actions: [
        { label: 'Discard', variant: 'danger', onPress: () => onDiscard(leave) },
        { label: 'Keep editing', variant: 'primary' },
      ],
    }),
  );
}
