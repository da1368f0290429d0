// The shape of every list that the API gives.

import { z } from 'zod';
import { textField } from './fields';
import { LIMITS } from './limits';

export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuery = z.object({ cursor: z.string().max(400).optional() });

/** For a list that can be narrowed by name. */
export const searchQuery = pageQuery.extend({
  q: textField(LIMITS.nameCharacters).default(''),
});

/** A list that is short enough never to need a second page. */
export function asSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
