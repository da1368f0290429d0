// Push with no vendor: a notification travels on the rider's own socket.

import type { PushPayload } from '@softpedal/shared';
import DataLoader from 'dataloader';
import type { BaseContext } from '../../context';
import { sendFrame } from '../announce';
import type { PushGateway } from './pushGateway';

interface Send {
  userId: string;
  payload: PushPayload;
}

async function deliver(
  core: BaseContext,
  sends: readonly Send[]
): Promise<void[]> {
  for (const payload of new Set(sends.map(send => send.payload))) {
    const userIds = sends
      .filter(send => send.payload === payload)
      .map(send => send.userId);
    await sendFrame(core, userIds, { type: 'notification', payload });
  }
  return sends.map(() => undefined);
}

export function createSocketPush(core: BaseContext): PushGateway {
  // Gathers the sends of one tick, so that a group of 500 costs one bus event.
  const batch = new DataLoader<Send, void>(sends => deliver(core, sends), {
    cache: false,
  });

  return {
    async register(token) {
      await core.db
        .insertInto('pushTokens')
        .values(token)
        .onConflict(conflict => conflict.column('sessionId').doUpdateSet(token))
        .execute();
    },
    send: (userId, payload) => batch.load({ userId, payload }),
  };
}
