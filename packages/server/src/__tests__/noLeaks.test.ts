import { metresBetween } from '@softpedal/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../../dev/testing/servers/testServer';
import { playRide } from './playRide';
import { randomClub } from './randomClub';

const server = await startTestServer();

// The rules are stated afresh here, so that a mistake in the gate is not
// repeated by its test.

const FIELDS = {
  lat: 'location',
  lng: 'location',
  speedKmh: 'speed',
  powerW: 'power',
};

function standing(viewer, rider) {
  const { end, scope } = rider.viewers[viewer.index];
  const back = viewer.viewers[rider.index].end;
  const wasGranted = end !== 'none' && end !== 'asked';
  return {
    isBlocked: end === 'blocked' || back === 'blocked',
    follows: end === 'following' && back !== 'unblocked',
    unlessDenied: (...kinds) =>
      kinds.filter(kind => !wasGranted || scope[kind]),
  };
}

function allowedLive(viewer, rider) {
  const { isBlocked, follows, unlessDenied } = standing(viewer, rider);
  const choice = rider.inSos ? 'everyone' : rider.shareDefault;
  if (!viewer.isGoing || isBlocked) return null;
  if (choice === 'none') return [];
  if (follows) return unlessDenied('location', 'speed', 'power');
  if (choice === 'followers') return [];
  if (choice === 'group' && !(viewer.inGroup && rider.inGroup)) return [];
  return unlessDenied('location', 'speed');
}

function allowedOfTrack(viewer, rider) {
  const { isBlocked, follows, unlessDenied } = standing(viewer, rider);
  const isShared = rider.sharesTrack && rider.inGroup && viewer.inGroup;
  const kinds = unlessDenied(
    'location',
    'speed',
    ...(follows ? ['power'] : [])
  );
  return isShared && !isBlocked && kinds.includes('location') ? kinds : null;
}

const ALLOWED = {
  socket: allowedLive,
  snapshot: allowedLive,
  track: allowedOfTrack,
  gpx: allowedOfTrack,
  feed: allowedOfTrack,
  link: () => ['location'],
  page: () => ['location'],
};

function isLeak({ by, viewer, rider, data }) {
  const allowed = ALLOWED[by](viewer, rider);
  return (
    allowed === null ||
    Object.keys(FIELDS).some(
      field => field in data && !allowed.includes(FIELDS[field])
    ) ||
    rider.zones.some(zone => metresBetween(zone, data) <= zone.radiusM)
  );
}

test('nobody gets a point inside a zone or a field outside their scope', async () => {
  const waysUsed = new Set();
  await fc.assert(
    fc.asyncProperty(randomClub, async club => {
      const received = await playRide(server, club);
      for (const { by, data } of received) if ('lat' in data) waysUsed.add(by);
      const leaks = received.filter(isLeak).map(leak => ({
        ...leak,
        viewer: leak.viewer?.index,
        rider: leak.rider.index,
      }));
      expect(leaks).toEqual([]);
    }),
    { seed: 5, numRuns: 10, unbiased: true, endOnFailure: true }
  );
  // A server that gave out nothing at all would leak nothing either.
  expect(waysUsed).toEqual(new Set(Object.keys(ALLOWED)));
}, 240_000);
