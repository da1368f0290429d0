// Where a push vendor plugs in.

import type { PushPayload } from '@softpedal/shared';

export interface PushToken {
  sessionId: string;
  value: string;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /** `userId` is a rider's id or, for an SOS link, an emergency contact's. */
  send(userId: string, payload: PushPayload): Promise<void>;
}
