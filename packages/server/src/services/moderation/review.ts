// What the operator does with reports: read them, dismiss them, or act.

import type { ReportKind, ReportReason } from '@softpedal/shared';
import { sql } from 'kysely';
import type { StorageSettings } from '../../config/settings';
import type { BaseContext } from '../../context';
import { ApiError, OperatorError } from '../../helpers/errors';
import { announceChange } from '../announce';
import { removeMessage } from '../chat/deleting';
import { removePost } from '../groups/posts';
import { removeMedia } from '../media/removal';

/** The part of a context that a command has, since it serves nothing. */
export interface OperatorContext extends Pick<
  BaseContext,
  'db' | 'bus' | 'clock'
> {
  settings: StorageSettings;
}

export interface OpenReport {
  id: string;
  kind: ReportKind;
  reason: ReportReason;
  note: string;
  quotedText: string;
  createdAt: Date;
  authorEmail: string;
  reporterEmail: string | null;
  storagePaths: string[];
}

function noSuchReport(reportId: string): OperatorError {
  return new OperatorError(`There is no open report ${reportId}.`);
}

export function listReports({ db }: OperatorContext): Promise<OpenReport[]> {
  const storagePaths = sql<string[]>`array(
    select storage_path from media where id = any(reports.media_ids)
  )`;
  return db
    .selectFrom('reports')
    .innerJoin('users as author', 'author.id', 'reports.authorId')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .select(['reports.id', 'kind', 'reason', 'note', 'quotedText'])
    .select(['author.email as authorEmail', 'reporter.email as reporterEmail'])
    .select(['reports.createdAt', storagePaths.as('storagePaths')])
    .orderBy('reports.createdAt')
    .execute();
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

const REMOVALS = { message: removeMessage, post: removePost, rider: clearName };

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
