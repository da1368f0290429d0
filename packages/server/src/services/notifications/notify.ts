// Notifies riders of something that happened.

import { randomUUID } from 'node:crypto';
import type { Notice } from '@softpedal/shared';
import type { Context } from '../../context';

export async function notify(
  context: Context,
  userIds: string[],
  notice: Notice
): Promise<void> {
  const title = 'rideTitle' in notice ? notice.rideTitle : notice.riderName;
  for (const userId of userIds) {
    await context.push.send(userId, {
      id: randomUUID(),
      kind: notice.kind,
      title,
      body: '',
      link: 'softpedal://',
    });
  }
}
