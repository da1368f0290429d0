// The core with its two ways to the server. Both may be used with no signal.

import type { Core } from '../services/core';
import type { LiveSocket } from '../services/transport/socket';
import type { Outbox } from './startOutbox';

export interface Client extends Core {
  outbox: Outbox;
  socket: LiveSocket;
}
