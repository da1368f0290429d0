// The rider's weeks, asked for again when their day changes.

import type { WeeklyProgress } from '@softpedal/shared';
import { useGetProgressQuery } from '../../services/account/progress';
import type { Query } from '../../services/query';
import { useMe } from '../useMe';
import { useToday } from './useToday';

export function useProgress(): Query<WeeklyProgress> {
  const query = useGetProgressQuery(useToday(useMe().timeZone));
  return { ...query, currentData: query.data };
}
