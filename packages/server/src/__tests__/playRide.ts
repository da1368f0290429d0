// Plays one ride of a random club, and gathers all that anyone can get of it.

import { randomUUID } from 'node:crypto';
import { decodeLine, moveBy } from '@softpedal/shared';
import { joinGroup, newGroup } from '../../dev/testing/groups';
import { newRider, visitor } from '../../dev/testing/riders';
import {
  lineSamples,
  newRide,
  press,
  uploadSamples,
} from '../../dev/testing/rides';
import * as safety from '../../dev/testing/safety';
import { connect } from '../../dev/testing/sockets';
import { broadcastFix, readSharedTrack } from '../../dev/testing/watching';

const inParallel = (items, work) => Promise.all(items.map(work));

async function enrol(server, plan, index, group) {
  const user = await newRider(server);
  // Their phone marks nothing hidden.
  const samples = lineSamples(31).map(sample => ({ ...sample, powerW: 180 }));
  const zones = await inParallel(plan.zones, zone =>
    safety.addZone(user, moveBy(samples[0], zone), zone.radiusM)
  );
  await safety.shareWith(user, plan.shareDefault);
  if (plan.inGroup) await joinGroup(user, group);
  const socket = await connect(server, user);
  return { ...plan, ...user, index, samples, zones, socket };
}

/** Blocks come last, because they end follows both ways and refuse new ones. */
async function relate(pairs) {
  await inParallel(pairs, async ({ viewer, rider }) => {
    const { end, scope } = rider.viewers[viewer.index];
    if (end === 'asked') await safety.askToFollow(viewer, rider);
    else if (end !== 'none') await safety.follow(viewer, rider, scope);
    if (end === 'unfollowed') await safety.unfollow(viewer, rider);
  });
  await inParallel(pairs, async ({ viewer, rider }) => {
    const { end } = rider.viewers[viewer.index];
    if (end.endsWith('blocked')) await safety.block(rider, viewer);
    if (end === 'unblocked') await safety.unblock(rider, viewer);
  });
}

function pointsIn(text) {
  return [...text.matchAll(/\b(50(?:\.\d+)?)\D{1,8}(8(?:\.0+)?)\b/g)].map(
    ([, lat, lng]) => ({ lat: Number(lat), lng: Number(lng) })
  );
}

/** Everything that was given out, as `{ by, viewer, rider, data }`. */
export async function playRide(server, club) {
  const host = await newRider(server);
  const group = await newGroup(host);
  const ride = await newRide(host);
  const riders = await inParallel(club, (plan, index) =>
    enrol(server, plan, index, group)
  );
  const going = riders.filter(rider => rider.isGoing);
  const pairs = riders.flatMap(viewer =>
    riders.filter(rider => rider !== viewer).map(rider => ({ viewer, rider }))
  );
  const keyOf = rider => ({ rideId: ride.id, userId: rider.id });
  const received = [];
  const note = (by, pair, items) =>
    received.push(...items.map(data => ({ by, ...pair, data })));

  await relate(pairs);
  await inParallel(going, async rider => {
    await press(rider, ride, 'start');
    if (!rider.inSos) return;
    await safety.addContact(rider);
    rider.link = safety.pathOf(
      (await safety.raiseSos(rider, ride.id)).links[0]
    );
  });

  for (const step of [0, 15, 30]) {
    const ticks = inParallel(going, rider =>
      broadcastFix(rider.socket, keyOf(rider), rider.samples[step])
    );
    await inParallel(riders, ({ socket }) => socket.roundTrip());
    // Brings the tick forward, which saves a second a step.
    await server.context.bus.publish({ kind: 'rideChanged', rideId: ride.id });
    await ticks;

    await inParallel(going, async rider => {
      if (!rider.link) return;
      const { body } = await visitor(server).get(`${rider.link}/live`);
      const { text } = await visitor(server).get(rider.link);
      note('link', { rider }, [{ ...body, ...body.position }]);
      note('page', { rider }, pointsIn(text));
    });
    await inParallel(riders, async viewer => {
      const { body } = await viewer.api.get(`/rides/${ride.id}/live`);
      for (const rider of riders.filter(rider => rider !== viewer)) {
        note(
          'snapshot',
          { viewer, rider },
          body.riders.filter(({ userId }) => userId === rider.id)
        );
      }
    });
  }

  await inParallel(going, async rider => {
    await uploadSamples(rider, ride, rider.samples);
    await press(rider, ride, 'finish');
    if (!rider.sharesTrack) return;
    const post = { id: randomUUID(), rideId: ride.id };
    await rider.api.post(`/groups/${group.id}/posts`).send(post);
  });
  await inParallel(pairs, async pair => {
    const { track, gpx, inFeed } = await readSharedTrack(
      pair.viewer,
      keyOf(pair.rider),
      group
    );
    note('track', pair, track?.samples ?? []);
    note('gpx', pair, pointsIn(gpx ?? ''));
    note('gpx', pair, gpx?.includes('>180<') ? [{ powerW: 180 }] : []);
    note('feed', pair, inFeed?.lines.flatMap(line => decodeLine(line)) ?? []);
  });
  await inParallel(riders, ({ socket }) => socket.roundTrip());
  for (const pair of pairs) {
    note('socket', pair, pair.viewer.socket.viewsOf(pair.rider));
  }
  return received;
}
