// Shows what a socket was not sent, with no fixed wait: a rider hears of their
// own fix in the same tick as everyone who is allowed to.

import { once } from 'node:events';
import type { LiveRider, Sample } from '@softpedal/shared';
import type { TestSocket } from './sockets';

/** Sends a fix, and waits for the tick that carries it. */
export async function broadcastFix(
  socket: TestSocket,
  { rideId, userId }: { rideId: string; userId: string },
  sample: Partial<Sample>
): Promise<void> {
  const sentAt = Date.now();
  socket.send({ type: 'location', rideId, sample });
  // A hidden fix comes back with the time of contact instead of its own.
  const isThatFix = (rider: LiveRider): boolean =>
    rider.userId === userId && (rider.t === sample.t || rider.t >= sentAt);
  await socket.waitFor('location', ({ riders }) => riders.some(isThatFix));
}

/** Every rider in the frames that the server has sent so far, oldest first. */
export async function ridersHeard(viewer: TestSocket): Promise<LiveRider[]> {
  viewer.socket.ping();
  await once(viewer.socket, 'pong');
  return viewer.frames.flatMap(frame =>
    frame.type === 'location' ? frame.riders : []
  );
}
