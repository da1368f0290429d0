import { randomUUID } from 'node:crypto';
import { DAY_MS, TIER_LIMITS } from '@softpedal/shared';
import { beforeEach, expect, test, vi } from 'vitest';
import { newPhoto, upload, wavBytes } from '../../../../dev/testing/media';
import { newRider, signIn } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { fromNow } from '../../../helpers/clock';
import {
  grantPlus,
  renewDueSubscriptions,
  withdrawPlus,
} from '../../../services/plans/subscriptions';

const server = await startTestServer();
const { context } = server;
const store = vi.spyOn(context.purchases, 'verify');
let rider, receipt;

beforeEach(async () => {
  store.mockReset();
  rider = await newRider(server);
  receipt = `fake-receipt:${randomUUID()}`;
});

const inDays = days => fromNow(context.clock, days * DAY_MS);
const buy = (who = rider) => who.api.post('/me/subscription').send({ receipt });
const tier = async () => (await rider.api.get('/me')).body.tier;
const storeSays = (status, renewsAt) =>
  store.mockImplementation(async purchaseId => ({
    purchaseId,
    status,
    renewsAt,
  }));

async function passDays(days) {
  server.skipTime(days * DAY_MS);
  await renewDueSubscriptions(context);
  rider = await signIn(server, rider.email);
}

test('a new account is free, and shows what it has used', async () => {
  const { sizeBytes } = await newPhoto(rider);
  expect((await rider.api.get('/me/subscription')).body).toMatchObject({
    tier: 'free',
    status: null,
    usage: { rides: 0, routes: 0, storageBytes: sizeBytes },
  });
});

test('a purchase that the store vouches for gives Plus', async () => {
  expect((await buy()).body).toMatchObject({ tier: 'plus', status: 'active' });
  expect(await tier()).toBe('plus');
});

test('a refused receipt leaves the tier unchanged', async () => {
  store.mockResolvedValue(null);
  await buy().expect(422);
  expect(await tier()).toBe('free');
});

test('an unreachable store leaves the tier unchanged', async () => {
  store.mockRejectedValue(new Error('away'));
  await buy().expect(503);
  expect(await tier()).toBe('free');
});

test('an old receipt does not end a running subscription', async () => {
  await buy();
  storeSays('cancelled', inDays(-100));
  await buy().expect(422);
  expect(await tier()).toBe('plus');
});

test('restoring a purchase is harmless', async () => {
  await buy();
  await buy().expect(200);
});

test('of two accounts sending one purchase at once, one gets it', async () => {
  const other = await newRider(server);
  const answers = await Promise.all([buy(), buy(other)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a subscription that the store has renewed runs on', async () => {
  await buy();
  await passDays(31);
  const { body } = await rider.api.get('/me/subscription');
  expect(Date.parse(body.renewsAt)).toBeGreaterThan(inDays(29).getTime());
});

test('a cancelled subscription lasts to the end of what was paid for', async () => {
  storeSays('cancelled', inDays(10));
  await buy();
  await passDays(9);
  expect(await tier()).toBe('plus');
  await passDays(1);
  expect(await tier()).toBe('free');
});

test('a failed payment keeps Plus for a week', async () => {
  await buy();
  storeSays('past_due', inDays(30));
  await passDays(36);
  expect(await tier()).toBe('plus');
  await passDays(1);
  expect(await tier()).toBe('free');
});

test('a store that is away at renewal leaves Plus standing', async () => {
  await buy();
  store.mockRejectedValue(new Error('away'));
  await passDays(31);
  expect(await tier()).toBe('plus');
});

test("the operator's gift lasts until its date", async () => {
  await grantPlus(context, rider.id, inDays(5));
  expect(await tier()).toBe('plus');
  await passDays(5);
  expect(await tier()).toBe('free');
});

test('the operator can take a gift back', async () => {
  await grantPlus(context, rider.id, inDays(5));
  await withdrawPlus(context, rider.id);
  expect(await tier()).toBe('free');
});

test('the end of a gift leaves a purchase running', async () => {
  await buy();
  await grantPlus(context, rider.id, inDays(5));
  await passDays(5);
  expect(await tier()).toBe('plus');
});

test('lapsing keeps what is stored and refuses only more', async () => {
  await grantPlus(context, rider.id, inDays(1));
  const { id } = await newPhoto(rider);
  await context.db
    .updateTable('media')
    .set({ sizeBytes: 2 * TIER_LIMITS.free.storageBytes })
    .where('id', '=', id)
    .execute();
  await passDays(1);
  await rider.api.get(`/media/${id}`).expect(200);
  await upload(rider, wavBytes(1), { kind: 'voice' }).expect(402);
});

test('subscribing saves a solo ride that was ridden past the limit', async () => {
  const { id } = await newRide(rider, { solo: true });
  await context.db
    .updateTable('rides')
    .set({ saved: false })
    .where('id', '=', id)
    .execute();
  await buy();
  expect((await rider.api.get(`/rides/${id}`)).body.saved).toBe(true);
});
