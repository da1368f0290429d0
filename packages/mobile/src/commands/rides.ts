// The commands that make up a recorded ride.

import {
  MINUTE_MS,
  type NewRegroupPoint,
  type NewRide,
  type RideChanges,
  type RidePress,
  type Sample,
  type SignalRequest,
} from '@softpedal/shared';
import { defineCommand } from './definition';

type OnRide<Rest = object> = Rest & { rideId: string };

/** Samples are sent from memory only when the disk would not take them. */
export type SampleBatch = { file: string } | { samples: Sample[] };

export const rideQueue = ({ rideId }: OnRide): string => `ride:${rideId}`;

/** Nothing is sent for a solo ride whose creation was refused. */
const ON_RIDE = {
  queue: rideQueue,
  waitsFor: ({ rideId }: OnRide): string[] => [rideId],
};

export const rideCommands = {
  createSoloRide: defineCommand<OnRide<{ ride: NewRide }>>({
    request: ({ ride }) => ({ method: 'POST', url: '/rides', body: ride }),
    queue: rideQueue,
    shownAs: () => 'track',
    id: ({ rideId }) => rideId,
  }),

  changeRide: defineCommand<OnRide<{ changes: RideChanges }>>({
    ...ON_RIDE,
    request: ({ rideId, changes }) => ({
      method: 'PATCH',
      url: `/rides/${rideId}`,
      body: changes,
    }),
    shownAs: () => 'track',
    refreshes: () => ['rides'],
  }),

  /** Apart from the creation, so that a route deleted meanwhile holds up no track. */
  setSoloRoute: defineCommand<OnRide<{ routeId: string }>>({
    ...ON_RIDE,
    request: ({ rideId, routeId }) => ({
      method: 'PATCH',
      url: `/rides/${rideId}`,
      body: { routeId },
    }),
    shownAs: () => 'track',
    needlessAfter: ['not_found'],
  }),

  pressButton: defineCommand<OnRide<{ press: RidePress; at: string }>>({
    ...ON_RIDE,
    request: ({ rideId, press, at }) => ({
      method: 'POST',
      url: `/rides/${rideId}/${press}`,
      body: { at },
    }),
    shownAs: () => 'track',
    refreshes: ({ press }) =>
      press === 'finish' ? ['rides', 'tracks'] : ['rides'],
  }),

  uploadSamples: defineCommand<OnRide<{ batch: SampleBatch }>>({
    ...ON_RIDE,
    request: ({ rideId, batch }) => ({
      method: 'POST',
      url: `/rides/${rideId}/samples`,
      ...('file' in batch ? { samplesFile: batch.file } : { body: batch }),
      // Or the server answers each batch with the whole track.
      headers: { Prefer: 'return=minimal' },
      timeout: MINUTE_MS,
    }),
    shownAs: () => 'track',
  }),

  /** In a queue of its own, so that it waits for no samples. */
  setSignal: defineCommand<OnRide<SignalRequest>>({
    request: ({ rideId, signal, at }) => ({
      method: 'PUT',
      url: `/rides/${rideId}/signal`,
      body: { signal, at },
    }),
    queue: ({ rideId }) => `signal:${rideId}`,
    shownAs: () => 'signal',
    replacesUnsent: true,
    isUrgent: true,
  }),

  addRegroupPoint: defineCommand<OnRide<{ point: NewRegroupPoint }>>({
    ...ON_RIDE,
    request: ({ rideId, point }) => ({
      method: 'POST',
      url: `/rides/${rideId}/regroup-points`,
      body: point,
    }),
    shownAs: () => 'regroup',
    refreshes: () => ['rides'],
  }),

  removeRegroupPoint: defineCommand<OnRide<{ pointId: string }>>({
    ...ON_RIDE,
    request: ({ rideId, pointId }) => ({
      method: 'DELETE',
      url: `/rides/${rideId}/regroup-points/${pointId}`,
    }),
    shownAs: () => 'regroup',
    refreshes: () => ['rides'],
  }),
};
