// The line through the draft's waypoints, planned again after each change.

import { skipToken } from '@reduxjs/toolkit/query';
import type { LatLng, RoutePlan } from '@softpedal/shared';
import { toFailure } from '../../helpers/failure';
import { openLoop } from '../../helpers/routes/waypoints';
import { usePlanRouteQuery } from '../../services/routes/routes';
import { selectDraft, selectImportedLine } from '../../store/routeDraft';
import { useAppSelector } from '../useStore';
import { useLine } from './useLine';

export interface DraftPlan {
  /** While a change is being planned, or has failed, the plan from before it. */
  plan: RoutePlan | null;
  line: LatLng[];
  /** Whether the plan is that of the waypoints as they are now. */
  isCurrent: boolean;
  isPlanning: boolean;
  error: unknown;
  /** The waypoint that the error is about. */
  badIndex: number | null;
  retry(): void;
}

export function useDraftPlan(): DraftPlan {
  const { waypoints, roads } = useAppSelector(selectDraft);
  const imported = useAppSelector(selectImportedLine);
  const hasLegs = waypoints.length > 1;
  const query = usePlanRouteQuery(hasLegs ? { waypoints, roads } : skipToken, {
    // So that Undo needs no call.
    refetchOnMountOrArgChange: false,
  });
  const plan = hasLegs ? (query.data ?? null) : imported;
  const error = query.isFetching ? undefined : query.error;
  const badIndex = toFailure(error).details?.waypointIndex;

  return {
    plan,
    error,
    line: useLine(plan?.polyline),
    isCurrent: Boolean(imported ?? query.currentData),
    isPlanning: query.isFetching,
    // The last waypoint of a loop is its first.
    badIndex:
      typeof badIndex === 'number'
        ? badIndex % openLoop(waypoints).length
        : null,
    retry: query.refetch,
  };
}
