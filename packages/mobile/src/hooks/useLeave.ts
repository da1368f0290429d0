// Closes this screen once its job is done. By then a notification may have opened
// another over it, or the rider may have left: `goBack` would close the wrong one.

import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { Destination } from '../navigation/links';

/** With `next`, that screen takes this one's place. */
export type Leave = (next?: Destination) => void;

export function useLeave(): Leave {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(
    next => {
      const stack = navigation.getState();
      if (!stack?.routes.some(route => route.key === key)) return;
      const action = next
        ? StackActions.replace(next.name, next.params)
        : CommonActions.goBack();
      navigation.dispatch({ ...action, target: stack.key });
    },
    [navigation, key]
  );
}
