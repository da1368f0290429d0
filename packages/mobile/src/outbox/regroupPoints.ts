// Regroup points go through the outbox, and show on this phone at once.

import { createSelector } from '@reduxjs/toolkit';
import type { NewRegroupPoint, RegroupPoint } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { withItem, withoutItem } from '../helpers/lists';
import { selectRide } from '../services/rides/liveRides';
import { selectMyId } from '../store/account';
import { selectUnsentEntries, type OutboxEntry } from '../store/outbox';
import type { RootState } from '../store/reducer';
import { withUnsent } from '../store/unsent';
import type { Outbox } from './startOutbox';

export function queueRegroupPoint(
  outbox: Outbox,
  rideId: string,
  { lat, lng, note }: Omit<NewRegroupPoint, 'id'>
): Promise<void> {
  const point = { id: uuid(), lat, lng, note };
  return outbox.add({ type: 'addRegroupPoint', rideId, point });
}

export function queueRegroupRemoval(
  outbox: Outbox,
  { id, rideId }: RegroupPoint
): Promise<void> {
  return outbox.add({ type: 'removeRegroupPoint', rideId, pointId: id });
}

/** A ride's points as they are once this entry has arrived. */
export function pointsAfter(
  points: RegroupPoint[],
  { command }: OutboxEntry,
  maker: Pick<RegroupPoint, 'rideId' | 'creatorId'>
): RegroupPoint[] {
  if (command.type === 'addRegroupPoint' && command.rideId === maker.rideId)
    return withItem(points, { ...command.point, ...maker });
  if (command.type === 'removeRegroupPoint')
    return withoutItem(points, command.pointId);
  return points;
}

/** Oldest first, with the changes that still wait to upload laid over them. */
export const selectRegroupPoints = createSelector(
  [
    selectRide,
    selectUnsentEntries,
    selectMyId,
    (_state: RootState, rideId: string) => rideId,
  ],
  (ride, unsent, creatorId, rideId): RegroupPoint[] => {
    if (!creatorId) return [];
    return withUnsent(ride?.regroupPoints ?? [], unsent, (points, entry) =>
      pointsAfter(points, entry, { rideId, creatorId })
    );
  }
);
