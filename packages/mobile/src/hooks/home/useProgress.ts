// The rider's weeks, asked for again when their day changes.

import type { WeeklyProgress } from '@softpedal/shared';
import type { Query } from '../../components/states/Loaded';
import { useGetProgressQuery } from '../../services/progress';
import { useMe } from '../useMe';
import { useToday } from './useToday';

export function useProgress(): Query<WeeklyProgress> {
  const query = useGetProgressQuery(useToday(useMe().timeZone));
  return { ...query, currentData: query.data };
}
