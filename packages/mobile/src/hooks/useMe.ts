// The signed-in rider, for screens that exist only after sign-in.

import type { User } from '@softpedal/shared';
import { useState } from 'react';
import { selectUser } from '../store/account';
import { useAppSelector } from './useStore';

export function useMe(): User {
  const user = useAppSelector(selectUser);
  // A sheet can draw once more on its way out, after the account has gone.
  const [userAtMount] = useState(user);
  const me = user ?? userAtMount;
  if (!me) throw new Error('This screen needs a signed-in rider.');
  return me;
}
