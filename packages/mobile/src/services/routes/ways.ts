// Asks the server for the ways from where the rider is. They are of no use a
// minute later, so they are not cached.

import { SECOND_MS, type FindWays, type Ways } from '@softpedal/shared';
import type { Core } from '../core';

/** After this, a direction and a distance serve a lost rider better than a wait. */
const TIMEOUT_MS = 6 * SECOND_MS;

export function createWayFinder({ device, http }: Core): FindWays {
  return async data => {
    const answer = await http
      .request<Ways>({
        method: 'POST',
        url: '/routes/ways',
        data,
        timeout: TIMEOUT_MS,
      })
      .catch(device.log.errorIn('find ways'));
    return answer?.ways ?? [];
  };
}
