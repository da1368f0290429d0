// A list of stops for a tab, which stays mounted while cafés open and close.

import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { MINUTE_MS, type Poi, type StopListQuery } from '@softpedal/shared';
import { useEffect } from 'react';
import type { Query } from '../../services/query';
import { useListStopsQuery } from '../../services/routes/stops';

const FRESH_FOR_MS = 5 * MINUTE_MS;

export function useCurrentStops(search: StopListQuery | null): Query<Poi[]> {
  const isFocused = useIsFocused();
  const query = useListStopsQuery(search ?? skipToken, {
    pollingInterval: isFocused ? FRESH_FOR_MS : 0,
  });
  const { isUninitialized, refetch } = query;

  useEffect(() => {
    if (isFocused && !isUninitialized) void refetch();
  }, [isFocused, isUninitialized, refetch]);

  return query;
}
