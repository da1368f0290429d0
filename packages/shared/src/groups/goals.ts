// A group's weekly goal. Distances are added in metres, then rounded down to
// a tenth of a kilometre.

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
  /** From outside the rider's zones only. */
  km: number;
}

export interface GroupGoal {
  groupId: string;
  weekStartsAt: string;
  weekEndsAt: string;
  /** A past week keeps the target that it ended with. */
  goalKm: number;
  totalKm: number;
  myKm: number;
  /** Those who rode, furthest first. */
  contributions: Page<Contribution>;
}
