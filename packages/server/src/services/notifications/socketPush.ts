// Push with no vendor: notifications travel on the rider's own socket.

import type { Core } from '../../context';
import { sendFrame } from '../announce';
import type { PushGateway } from './pushGateway';

export function createSocketPush(core: Core): PushGateway {
  return {
    async register(token) {
      await core.db
        .insertInto('pushTokens')
        .values(token)
        .onConflict(conflict => conflict.column('sessionId').doUpdateSet(token))
        .execute();
    },
    send: (userId, payload) =>
      sendFrame(core, [userId], { type: 'notification', payload }),
  };
}
