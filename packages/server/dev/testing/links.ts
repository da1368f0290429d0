// Links that need no sign-in, for tests.

import type { TestRider } from './riders';

/** Gives the link's path, since a test's server does not listen at its PUBLIC_URL. */
export async function makeLink(
  rider: TestRider,
  call: string
): Promise<string> {
  const { body } = await rider.api.post(call).expect(200);
  return new URL(body.url).pathname;
}
