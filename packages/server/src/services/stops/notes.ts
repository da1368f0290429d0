// What groups have noted of stops. Any member may change their group's note.

import type {
  NotedHours,
  StopNote,
  StopNoteFields,
  StopNoteParams,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { riderIn } from '../accounts/riders';
import { requireMember } from '../groups/access';
import { announceToGroup } from '../groups/announceToGroup';
import { blockedEitherWay } from '../safety/blocks';

/** Those of the rider's groups, newest first. For a query that has `pois`. */
export function notesFor(userId: string): RawBuilder<StopNote[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'groupId', note.group_id, 'groupName', groups.name, 'hours', note.hours,
      'phone', note.phone, 'seats', note.seats, 'remark', note.remark,
      'updatedAt', note.updated_at,
      'author', case when not ${blockedEitherWay(userId, sql.ref('note.authorId'))}
        then ${riderIn('note.authorId')} end
    ) order by note.updated_at desc), '[]')
    from stop_notes note
      join memberships own on own.group_id = note.group_id
      join groups on groups.id = note.group_id
    where note.poi_id = pois.id and own.user_id = ${userId}
  )`;
}

/** For each day, the newest note that speaks of it counts. */
export function hoursIn(notes: StopNote[]): NotedHours | undefined {
  if (notes.length === 0) return undefined;
  return notes.reduce((newer, { hours }) => ({ ...hours, ...newer }), {});
}

export async function saveNote(
  context: Context,
  userId: string,
  { id: poiId, groupId }: StopNoteParams,
  fields: StopNoteFields
): Promise<void> {
  await requireMember(context, userId, groupId);
  const note = {
    ...fields,
    hours: JSON.stringify(fields.hours),
    authorId: userId,
    updatedAt: context.clock.now(),
  };
  await context.db
    .insertInto('stopNotes')
    .values({ poiId, groupId, ...note })
    .onConflict(conflict =>
      conflict.columns(['poiId', 'groupId']).doUpdateSet(note)
    )
    .execute();
  await announceToGroup(context, groupId, 'stops');
}

export async function deleteNote(
  context: Context,
  userId: string,
  { id: poiId, groupId }: StopNoteParams
): Promise<void> {
  await requireMember(context, userId, groupId);
  await context.db
    .deleteFrom('stopNotes')
    .where(row => row.and({ poiId, groupId }))
    .execute();
  await announceToGroup(context, groupId, 'stops');
}
