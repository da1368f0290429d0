// Fetches what one history has missed. A conversation that the rider may no
// longer read leaves the phone.

import type { CatchUp } from '@softpedal/shared';
import { toFailure } from '../../helpers/failure';
import {
  createSerialQueue,
  type SerialQueue,
} from '../../helpers/async/serialQueue';
import type { Core } from '../../services/core';
import { selectIsSignedIn } from '../../store/account';
import {
  catchUpFailed,
  caughtUp,
  selectHistory,
} from '../../store/chat/conversations';
import type { HistoryFiles } from './historyFiles';

export function createCatchUp(
  { device, http, store }: Core,
  historyFiles: HistoryFiles
): (channelId: string) => Promise<void> {
  const turnsByChannel = new Map<string, SerialQueue>();

  async function fetchChanges(channelId: string): Promise<void> {
    if (!selectIsSignedIn(store.getState())) return;
    try {
      const { checkpoint } = await historyFiles.restore(channelId);
      const changes = await http.request<CatchUp>({
        url: `/channels/${channelId}/changes`,
        params: checkpoint,
      });
      // The history that these changes build on may have been dropped meanwhile.
      if (selectHistory(store.getState(), channelId)?.checkpoint === checkpoint)
        store.dispatch(caughtUp({ channelId, changes }));
    } catch (error) {
      device.log.error('catch up on a chat', error);
      const failure = toFailure(error);
      store.dispatch(catchUpFailed({ channelId, failure }));
      if (failure.code === 'not_found') await historyFiles.drop(channelId);
    }
  }

  return channelId => {
    const inTurn = turnsByChannel.get(channelId) ?? createSerialQueue();
    turnsByChannel.set(channelId, inTurn);
    return inTurn(() => fetchChanges(channelId));
  };
}
