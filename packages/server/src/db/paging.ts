// Lists are paged by the sort key of the last item, so a late page costs the
// same as the first.

import {
  dateTimeField,
  idField,
  PAGE_SIZE,
  type Page,
} from '@softpedal/shared';
import { z } from 'zod';
import { invalidField } from '../helpers/errors';

/** One more than a page, to learn whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export const dateKey = dateTimeField.transform(text => new Date(text));
/** The sort key of a list that runs by date. */
export const dateAndId = z.tuple([dateKey, idField]);

export function toPage<Item>(
  rows: Item[],
  sortKey: (item: Item) => unknown
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  if (!last || rows.length <= PAGE_SIZE) return { items, nextCursor: null };
  const key = JSON.stringify(sortKey(last));
  return { items, nextCursor: Buffer.from(key).toString('base64url') };
}

/** The sort key that `toPage` put into a cursor, or null for the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>
): Key | null {
  if (!cursor) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'not one that this list gave');
  }
}
