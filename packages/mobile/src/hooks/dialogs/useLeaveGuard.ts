// Asks before a screen with unsaved changes is left.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useLeave, type Leave } from '../useLeave';
import { useMayDiscard } from './useMayDiscard';

/** Call the function it gives after a save, to leave with no question. */
export function useLeaveGuard(hasChanges: boolean): Leave {
  const navigation = useNavigation();
  const leave = useLeave();
  const mayDiscard = useMayDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await mayDiscard()))
      navigation.dispatch(data.action);
  });

  return next => {
    isSaved.current = true;
    leave(next);
  };
}
