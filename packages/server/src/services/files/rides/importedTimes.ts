// Remembers the times that files have filled. A phone that was offline may send
// its own recording of them afterwards, and that must not count as well.

import type { Sample } from '@softpedal/shared';
import { sql } from 'kysely';
import type { TaskContext } from '../../../context';
import type { TrackKey } from '../../tracks/samples';

type WithDb = Pick<TaskContext, 'db'>;

/** In epoch milliseconds, with both ends included. */
export interface TimeSpan {
  fromT: number;
  toT: number;
}

/** The samples are in order of time. */
export function spanOf(samples: Sample[]): TimeSpan {
  return { fromT: samples[0]?.t ?? 0, toT: samples.at(-1)?.t ?? 0 };
}

export async function markImported(
  { db }: WithDb,
  key: TrackKey,
  { fromT, toT }: TimeSpan
): Promise<void> {
  const importedFrom = new Date(fromT);
  const importedTo = new Date(toT);
  await db
    .insertInto('tracks')
    .values({ ...key, startedAt: importedFrom, importedFrom, importedTo })
    .onConflict(conflict =>
      conflict.columns(['rideId', 'userId']).doUpdateSet({
        importedFrom: sql`least(tracks.imported_from, excluded.imported_from)`,
        importedTo: sql`greatest(tracks.imported_to, excluded.imported_to)`,
      })
    )
    .execute();
}

export async function withoutImportedTimes(
  { db }: WithDb,
  userId: string,
  samples: Sample[]
): Promise<Sample[]> {
  const { fromT, toT } = spanOf(samples);
  const imported = await db
    .selectFrom('tracks')
    .select(['importedFrom as from', 'importedTo as to'])
    .where('userId', '=', userId)
    .where('importedFrom', '<=', new Date(toT))
    .where('importedTo', '>=', new Date(fromT))
    .execute();
  return samples.filter(
    ({ t }) =>
      !imported.some(({ from, to }) => t >= Number(from) && t <= Number(to))
  );
}
