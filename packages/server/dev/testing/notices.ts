// What riders were told. Notices go out after the call that causes them has
// been answered, so these wait for the queue.

import type { PushPayload } from '@softpedal/shared';
import { vi } from 'vitest';
import type { RecordedPush } from '../fakePush';
import type { StandInServer } from '../standInServer';
import type { TestRider } from './riders';

export async function allPushes(
  server: StandInServer
): Promise<RecordedPush[]> {
  await server.context.noticeQueue.flush();
  return server.pushes;
}

/** For a rider or an emergency contact. */
export async function pushesTo(
  server: StandInServer,
  { id }: { id: string }
): Promise<RecordedPush[]> {
  return (await allPushes(server)).filter(push => push.userId === id);
}

export async function kindsPushedTo(
  server: StandInServer,
  recipient: { id: string }
): Promise<string[]> {
  return (await pushesTo(server, recipient)).map(push => push.kind);
}

/** For several instances, any of which may be delivering. */
export async function untilQueueIsEmpty(server: StandInServer): Promise<void> {
  const queued = server.context.db.selectFrom('queuedNotices').select('id');
  await vi.waitUntil(async () => {
    await server.context.noticeQueue.flush();
    return !(await queued.executeTakeFirst());
  }, 45_000);
}

export async function waitingFor(
  server: StandInServer,
  rider: TestRider
): Promise<PushPayload[]> {
  await server.context.noticeQueue.flush();
  return (await rider.api.get('/notifications').expect(200)).body.items;
}

/** As the rider's phone does once it has shown them. */
export async function takeNotifications(
  server: StandInServer,
  rider: TestRider
): Promise<void> {
  const ids = (await waitingFor(server, rider)).map(({ id }) => id);
  await rider.api.post('/notifications/taken').send({ ids }).expect(204);
}

export async function textsPushedTo(
  server: StandInServer,
  recipient: { id: string },
  kind: PushPayload['kind']
): Promise<string[]> {
  const pushes = await pushesTo(server, recipient);
  return pushes.filter(push => push.kind === kind).map(push => push.body);
}
