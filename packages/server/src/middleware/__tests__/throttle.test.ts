import { expect, test } from 'vitest';
import { throttle } from '../throttle';

const call = (guard, request) => guard(request, {}, () => undefined);

test('a call past the limit is told when to try again', async () => {
  const guard = throttle(1);
  await call(guard, { userId: 'ana' });
  await expect(call(guard, { userId: 'ana' })).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: expect.any(Number) },
  });
});

test("one rider's calls do not count against another", async () => {
  const guard = throttle(1);
  await call(guard, { userId: 'ana' });
  await expect(call(guard, { userId: 'ben' })).resolves.toBeUndefined();
});
