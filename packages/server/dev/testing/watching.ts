// Gathers what one rider can get of another, for tests of what they cannot.

import type {
  Group,
  Post,
  Sample,
  SharedTrack,
  Track,
} from '@softpedal/shared';
import type { RiderOnRide } from '../../src/services/sos/sosAlerts';
import type { TestRider } from './riders';
import type { TestSocket } from './sockets';

/**
 * Sends a fix and waits to hear of it. Everyone who may see it is sent it in
 * the same tick, so what they have not been sent by then, they never will be.
 */
export async function broadcastFix(
  socket: TestSocket,
  { rideId, userId }: RiderOnRide,
  sample: Partial<Sample>
): Promise<void> {
  const sentAt = Date.now();
  socket.send({ type: 'location', rideId, sample });
  // A hidden fix comes back with the time of contact instead of its own.
  await socket.waitForRider(
    { id: userId },
    ({ t }) => t === sample.t || t >= sentAt
  );
}

/** A track by each way that it leaves the server, or null where refused. */
export async function readSharedTrack(
  { api }: TestRider,
  { rideId, userId }: RiderOnRide,
  group: Group
): Promise<{
  track: Track | null;
  gpx: string | null;
  inFeed: SharedTrack | null;
}> {
  const path = `/rides/${rideId}/tracks/${userId}`;
  const [track, gpx, feed] = await Promise.all([
    api.get(path),
    api.get(`${path}/gpx`).buffer(),
    api.get(`/groups/${group.id}/posts`),
  ]);
  const posts: Post[] = feed.body.items ?? [];
  return {
    track: track.notFound ? null : track.body,
    gpx: gpx.notFound ? null : gpx.text,
    inFeed: posts.find(post => post.authorId === userId)?.ride?.track ?? null,
  };
}
