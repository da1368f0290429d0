// The demo club, its members and their friendships.

import type { Group } from '@softpedal/shared';
import { DEMO_NAMES, DEMO_RIDERS, demoId, type DemoRiders } from './riders';

export const CLUB_ID = demoId('club');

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

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const name of DEMO_NAMES) {
    const { api } = riders[name];
    await api.patch('/me').send({ displayName: DEMO_RIDERS[name], timeZone });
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
