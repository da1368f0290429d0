// What a group has noted of a stop. It is for its members, and outranks the map.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { phoneField } from '../safety/contacts';

/** As OpenStreetMap's opening hours write them. */
export const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Such as 09:30. */
const clockTime = z.iso.time({ precision: -1 });

/** A `to` that is not after `from` falls on the next day. */
const notedDay = z.union([
  z.literal('closed'),
  z.object({ from: clockTime, to: clockTime }),
]);
export type NotedDay = z.infer<typeof notedDay>;

export const stopNoteFields = z.object({
  /** On a day that is left out, the map's hours hold. */
  hours: z.partialRecord(z.enum(WEEKDAYS), notedDay).default({}),
  phone: phoneField.nullable().default(null),
  /** How many riders it has room for. */
  seats: z
    .int()
    .min(1, 'tooSmall')
    .max(LIMITS.attendees, 'tooLarge')
    .nullable()
    .default(null),
  remark: textField(LIMITS.descriptionCharacters).default(''),
});
export type StopNoteFields = z.infer<typeof stopNoteFields>;
export type NotedHours = StopNoteFields['hours'];

export const stopNoteParams = z.object({ id: idField, groupId: idField });
export type StopNoteParams = z.infer<typeof stopNoteParams>;

export interface StopNote extends StopNoteFields {
  groupId: string;
  groupName: string;
  /** Who changed it last. Null across a block, or once their account is gone. */
  author: Rider | null;
  updatedAt: string;
}
