// What I can do about another rider. Each asks first if it is hard to undo, or
// changes who sees me.

import type { RiderProfile } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import {
  useFollowMutation,
  useLiftScopeMutation,
  useRemoveFollowerMutation,
  useSetBlockedMutation,
  useUnfollowMutation,
} from '../../services/safety/follows';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../dialogs/useConfirm';

type AskedFirst = 'unfollow' | 'remove' | 'lift' | 'block' | 'unblock';

export type RiderActions = Record<
  AskedFirst | 'follow' | 'withdraw',
  () => void
> & { isFollowChanging: boolean };

export function useRiderActions({
  id: userId,
  displayName: name,
}: RiderProfile): RiderActions {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [follow, following] = useFollowMutation();
  const [unfollow, unfollowing] = useUnfollowMutation();
  const [remove] = useRemoveFollowerMutation();
  const [lift] = useLiftScopeMutation();
  const [setBlocked] = useSetBlockedMutation();

  function askFirst(
    action: AskedFirst,
    change: () => { unwrap(): Promise<void> }
  ): () => void {
    return async () => {
      const isSure = await confirm({
        title: t(`safety.rider.${action}Title`, { name }),
        message: t(`safety.rider.${action}Message`),
        confirmLabel: t(`safety.rider.${action}`),
      });
      if (isSure) await attempt(change().unwrap());
    };
  }

  return {
    isFollowChanging: following.isLoading || unfollowing.isLoading,
    follow: () => attempt(follow(userId).unwrap()),
    withdraw: () => attempt(unfollow(userId).unwrap()),
    unfollow: askFirst('unfollow', () => unfollow(userId)),
    remove: askFirst('remove', () => remove(userId)),
    lift: askFirst('lift', () => lift(userId)),
    block: askFirst('block', () => setBlocked({ userId, blocked: true })),
    unblock: askFirst('unblock', () => setBlocked({ userId, blocked: false })),
  };
}
