import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTurns } from '../turns';

const ONE_AT_A_TIME = { atOnce: 1, atOncePerRider: 1, waitingPerRider: 100 };
const never = () => new Promise(() => undefined);

test("a newcomer goes ahead of another rider's backlog", async () => {
  const inTurn = createTurns(ONE_AT_A_TIME);
  const served = [];
  await Promise.all(
    ['ana', 'ana', 'ana', 'ben'].map(rider =>
      inTurn(rider, () => setImmediate(served.push(rider)))
    )
  );
  expect(served).toEqual(['ana', 'ben', 'ana', 'ana']);
});

test('one rider cannot take every place', async () => {
  const inTurn = createTurns({ ...ONE_AT_A_TIME, atOnce: 2 });
  void inTurn('ana', never);
  void inTurn('ana', never);
  expect(await inTurn('ben', async () => 'served')).toBe('served');
});

test('no more than the limit runs at once', async () => {
  const inTurn = createTurns({ ...ONE_AT_A_TIME, atOnce: 2 });
  const started = [];
  for (const rider of ['ana', 'ben', 'cy']) {
    void inTurn(rider, () => never(started.push(rider)));
  }
  for (let round = 0; round < 3; round++) await setImmediate();
  expect(started).toEqual(['ana', 'ben']);
});

test('a round of the event loop starts only one piece of work', async () => {
  const inTurn = createTurns({ ...ONE_AT_A_TIME, atOnce: 2 });
  const started = [];
  for (const rider of ['ana', 'ben']) {
    void inTurn(rider, () => never(started.push(rider)));
  }
  await setImmediate();
  expect(started).toEqual(['ana']);
});

test('work beyond what may wait is told when to try again', async () => {
  const inTurn = createTurns({ ...ONE_AT_A_TIME, waitingPerRider: 1 });
  void inTurn('ana', never);
  void inTurn('ana', never);
  await expect(inTurn('ana', never)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 5 },
  });
});

test('work that fails frees its place', async () => {
  const inTurn = createTurns(ONE_AT_A_TIME);
  const failing = inTurn('ana', () => Promise.reject(new Error('Broken')));
  await expect(failing).rejects.toThrow('Broken');
  expect(await inTurn('ana', async () => 'served')).toBe('served');
});
