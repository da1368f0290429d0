// The demo club, its members and their friendships.

import type { Group } from '@softpedal/shared';
import { DEMO_NAMES, DEMO_RIDERS, demoId, type DemoRiders } from './riders';

export const CLUB_ID = demoId('club');
/** The club keeps this machine's time, wherever its region lies. */
export const CLUB_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions()
  .timeZone;

export async function foundClub(riders: DemoRiders): Promise<void> {
  const { maya, ana, jon, tom, noor } = riders;
  const founded = await maya.api
    .post('/groups')
    .send({
      id: CLUB_ID,
      name: 'Island Wheelers',
      description:
        'Saturday café rides at a pace that keeps everyone together.',
      visibility: 'public',
      weeklyGoalKm: 600,
      paceBands: [
        { name: 'Social', minKmh: 18, maxKmh: 22 },
        { name: 'Steady', minKmh: 22, maxKmh: 26 },
        { name: 'Brisk', minKmh: 26, maxKmh: 32 },
      ],
    })
    .expect(201);
  const { inviteCode }: Group = founded.body;

  for (const name of DEMO_NAMES) {
    const { api } = riders[name];
    await api
      .patch('/me')
      .send({ displayName: DEMO_RIDERS[name], timeZone: CLUB_TIME_ZONE });
    await api.post('/groups/join').send({ inviteCode });
  }

  for (const friend of [ana, jon, tom, noor]) {
    await friend.api.post('/follows').send({ followeeId: maya.id });
  }
  // Noor's request is left for Maya to answer.
  for (const friend of [ana, jon, tom]) {
    await maya.api
      .post(`/followers/${friend.id}/accept`)
      .send({ scope: { location: true, speed: true, power: true } });
  }
}
