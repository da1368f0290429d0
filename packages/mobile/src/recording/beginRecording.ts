// Stores a new recording and queues its Start. It needs no signal and no fix.

import type { RideSummary, Route } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { Client } from '../outbox/client';
import { queuePress, queueSoloRide } from '../outbox/rideEvents';
import { recordingStarted } from '../store/riding/recording';

export type RideToRecord = Pick<RideSummary, 'id' | 'title' | 'solo'>;
export type SoloRoute = Pick<Route, 'id' | 'name'>;

function partOfDay(
  hour: number
): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

async function createSoloRide(
  { device, i18n, outbox }: Client,
  now: Date,
  route?: SoloRoute
): Promise<RideToRecord> {
  const id = uuid();
  const title =
    route?.name ?? i18n.t(`recording.soloTitle.${partOfDay(now.getHours())}`);
  await queueSoloRide(outbox, {
    id,
    title,
    startsAt: now.toISOString(),
    timeZone: device.locale.timeZone(),
  });
  if (route) {
    await outbox.add({ type: 'setSoloRoute', rideId: id, routeId: route.id });
  }
  return { id, title, solo: true };
}

/** Gives the ride's id. */
export async function beginRecording(
  client: Client,
  planned?: RideToRecord,
  soloRoute?: SoloRoute
): Promise<string> {
  const { device, outbox, store } = client;
  const startedAt = device.clock.now();
  const { id, title, solo } =
    planned ?? (await createSoloRide(client, new Date(startedAt), soloRoute));
  const pressId = await queuePress(outbox, id, 'start', startedAt);
  store.dispatch(
    recordingStarted({
      rideId: id,
      title,
      solo,
      startedAt,
      soloRouteId: soloRoute?.id,
      startEntryIds: [id, pressId],
      lacksPlace: !planned,
    })
  );
  await client.flush();
  return id;
}
