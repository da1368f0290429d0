// Regroup points go through the outbox, and show on this phone at once.

import { createSelector } from '@reduxjs/toolkit';
import type { NewRegroupPoint, RegroupPoint } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { selectRide } from '../services/liveRides';
import { selectWaitingEntries, type OutboxEntry } from '../store/outbox';
import type { RootState } from '../store/reducer';
import type { Outbox } from './startOutbox';

const pointsUrl = (rideId: string): string => `/rides/${rideId}/regroup-points`;

export function queueRegroupPoint(
  outbox: Outbox,
  rideId: string,
  { lat, lng, note }: Omit<NewRegroupPoint, 'id'>
): Promise<void> {
  return outbox.add({
    kind: 'regroup',
    rideId,
    method: 'POST',
    url: pointsUrl(rideId),
    body: { id: uuid(), lat, lng, note } satisfies NewRegroupPoint,
    waitsFor: [rideId],
    refreshes: ['rides'],
  });
}

export function queueRegroupRemoval(
  outbox: Outbox,
  { id, rideId }: RegroupPoint
): Promise<void> {
  return outbox.add({
    kind: 'regroup',
    rideId,
    method: 'DELETE',
    url: `${pointsUrl(rideId)}/${id}`,
    waitsFor: [rideId],
    refreshes: ['rides'],
  });
}

/** The points as they are once this entry has arrived. */
export function pointsAfter(
  points: RegroupPoint[],
  { method, url, body }: OutboxEntry,
  maker: Pick<RegroupPoint, 'rideId' | 'creatorId'>
): RegroupPoint[] {
  if (method === 'DELETE') return points.filter(({ id }) => !url.endsWith(id));
  const added = { ...(body as NewRegroupPoint), ...maker };
  return points.some(({ id }) => id === added.id) ? points : [...points, added];
}

/** Oldest first, with the changes that still wait to upload laid over them. */
export const selectRegroupPoints = createSelector(
  [
    selectRide,
    selectWaitingEntries,
    (state: RootState) => state.account.user?.id,
    (_state: RootState, rideId: string) => rideId,
  ],
  (ride, entries, creatorId, rideId): RegroupPoint[] => {
    if (!creatorId) return [];
    return entries
      .filter(entry => entry.kind === 'regroup' && entry.rideId === rideId)
      .reduce(
        (points, entry) => pointsAfter(points, entry, { rideId, creatorId }),
        ride?.regroupPoints ?? []
      );
  }
);
