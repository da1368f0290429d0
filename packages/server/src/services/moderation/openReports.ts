// Open reports as the operator reads them, in a terminal or in mail.

import path from 'node:path';
import { inspect } from 'node:util';
import type { ReportKind, ReportReason } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { localDate } from '../../helpers/weeks';
import { mediaFolder, type MediaStore } from '../media/files';

export interface OpenReport {
  id: string;
  kind: ReportKind;
  reason: ReportReason;
  note: string;
  quotedText: string;
  createdAt: Date;
  authorEmail: string | null;
  reporterEmail: string | null;
  storagePaths: string[];
}

export function listReports(
  { db }: MediaStore,
  which: RawBuilder<boolean> = sql`true`
): Promise<OpenReport[]> {
  const storagePaths = sql<string[]>`array(
    select storage_path from media where id = any(reports.media_ids)
  )`;
  return db
    .selectFrom('reports')
    .leftJoin('users as author', 'author.id', 'reports.authorId')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .select(['reports.id', 'kind', 'reason', 'note', 'quotedText'])
    .select(['author.email as authorEmail', 'reporter.email as reporterEmail'])
    .select(['reports.createdAt', storagePaths.as('storagePaths')])
    .where(which)
    .orderBy('reports.createdAt')
    .execute();
}

/** Escapes control characters, which would otherwise command the terminal. */
function quote(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

export function describeReport(store: MediaStore, report: OpenReport): string {
  const folder = mediaFolder(store, 'full');
  return [
    `${report.id}  ${report.kind}, ${report.reason}, ${localDate(report.createdAt, 'UTC')}`,
    `  Author:   ${report.authorEmail ?? 'a deleted account'}`,
    `  Text:     ${quote(report.quotedText)}`,
    ...report.storagePaths.map(
      file => `  File:     ${path.join(folder, file)}`
    ),
    `  Reporter: ${report.reporterEmail ?? 'a deleted account'}`,
    `  Note:     ${quote(report.note)}`,
  ].join('\n');
}
