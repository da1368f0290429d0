// Tells open sockets, on every instance, what has just been committed.

import type { ServerFrame, Topic } from '@softpedal/shared';
import type { BaseContext } from '../context';

type WithBus = Pick<BaseContext, 'bus'>;

export function sendFrame(
  { bus }: WithBus,
  userIds: string[],
  frame: ServerFrame
): Promise<void> {
  return bus.publish({ kind: 'frame', userIds, frame });
}

/** Has these riders' apps fetch the topics again. */
export function announceChange(
  context: WithBus,
  userIds: string[],
  ...topics: Topic[]
): Promise<void> {
  return sendFrame(context, userIds, { type: 'changed', topics });
}

/** The same for only what shows these records. */
export function announceChangeTo(
  context: WithBus,
  userIds: string[],
  topic: Topic,
  ids: string[]
): Promise<void> {
  return sendFrame(context, userIds, { type: 'changed', topics: [topic], ids });
}

/** Call after anything that changes who may see these riders, or whom they see. */
export function announcePrivacyChange(
  { bus }: WithBus,
  ...userIds: string[]
): Promise<void> {
  return bus.publish({ kind: 'privacyChanged', userIds });
}
