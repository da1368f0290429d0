// A PushGateway that records each send, and passes it on to the real one.

import type { PushPayload } from '@softpedal/shared';
import type { PushGateway } from '../src/services/notifications/pushGateway';

export interface RecordedPush extends PushPayload {
  userId: string;
}

export function recordPushes(
  gateway: PushGateway,
  record: RecordedPush[]
): PushGateway {
  return {
    register: token => gateway.register(token),
    send(userId, payload) {
      record.push({ userId, ...payload });
      return gateway.send(userId, payload);
    },
  };
}
