// Moves a test server's clock.

import { onTestFinished } from 'vitest';
import type { StandInServer } from '../standInServer';

/** Later tests date their rides by the real clock, so it is put back. */
export function skipTimeForTest(server: StandInServer, ms: number): void {
  server.skipTime(ms);
  onTestFinished(() => server.skipTime(-ms));
}
