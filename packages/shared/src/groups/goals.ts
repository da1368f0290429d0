// A group's weekly goal.

import type { z } from 'zod';
import type { Rider } from '../accounts/users';
import { dateTimeField } from '../common/fields';
import { pageQuery, type Page } from '../common/lists';

/** `at` is any moment of the week that is wanted; without it, this week. */
export const groupGoalQuery = pageQuery.extend({
  at: dateTimeField.optional(),
});
export type GroupGoalQuery = z.infer<typeof groupGoalQuery>;

export interface Contribution {
  rider: Rider;
  /** Whole, and from outside the rider's zones only. */
  km: number;
}

export interface GroupGoal {
  groupId: string;
  weekStartsAt: string;
  weekEndsAt: string;
  goalKm: number;
  totalKm: number;
  myKm: number;
  /** Those who rode, furthest first. */
  contributions: Page<Contribution>;
}
