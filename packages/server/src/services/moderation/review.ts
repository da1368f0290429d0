// What the operator does with reports: dismiss them, or act on them.

import type { ReportKind } from '@softpedal/shared';
import type { OperatorContext } from '../../context';
import { ApiError, OperatorError } from '../../helpers/errors';
import { announceChange } from '../announce';
import { removeMessage } from '../chat/messages/deleting';
import { removePost } from '../groups/posts';
import { removeMedia } from '../media/removal';
import { removeGroup, removeRide, removeRoute } from './removals';

function noSuchReport(reportId: string): OperatorError {
  return new OperatorError(`There is no open report ${reportId}.`);
}

export async function dismissReport(
  { db }: OperatorContext,
  reportId: string
): Promise<void> {
  await db
    .deleteFrom('reports')
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirstOrThrow(() => noSuchReport(reportId));
}

/** The app asks a rider with no name to choose one. */
async function clearName(
  context: OperatorContext,
  userId: string
): Promise<void> {
  await context.db
    .updateTable('users')
    .set({ displayName: '' })
    .where('id', '=', userId)
    .execute();
  await announceChange(context, [userId], 'account');
}

const REMOVALS: Record<
  ReportKind,
  (context: OperatorContext, id: string) => Promise<void>
> = {
  message: removeMessage,
  post: removePost,
  rider: clearName,
  ride: (context, id) =>
    context.withServerContext(server => removeRide(server, id)),
  group: (context, id) =>
    context.withServerContext(server => removeGroup(server, id)),
  route: removeRoute,
};

/** Removes what was reported, files included, and closes every report of it. */
export async function removeReported(
  context: OperatorContext,
  reportId: string
): Promise<ReportKind> {
  const { db } = context;
  const { kind, targetId, mediaIds } = await db
    .selectFrom('reports')
    .select(['kind', 'targetId', 'mediaIds'])
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => noSuchReport(reportId));

  await removeMedia(context, mediaIds);
  await REMOVALS[kind](context, targetId).catch((error: unknown) => {
    const isGone = error instanceof ApiError && error.code === 'not_found';
    if (!isGone) throw error;
  });
  await db
    .deleteFrom('reports')
    .where(same => same.and({ kind, targetId }))
    .execute();
  return kind;
}
