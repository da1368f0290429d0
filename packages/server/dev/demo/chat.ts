// What the demo club has been saying about its next Saturday.

import type { Ride } from '@softpedal/shared';
import { subMinutes } from 'date-fns';
import {
  channelsOf,
  openDirect,
  openRideChat,
  react,
  say,
} from '../testing/chat';
import { CLUB_ID } from './club';
import { takePhoto } from './photos';
import type { DemoRiders } from './riders';

export async function talkAbout(
  saturday: Ride,
  { maya, ana, jon, tom, priya, ewan, sam }: DemoRiders,
  now: Date
): Promise<void> {
  const written = (
    minutesAgo: number,
    body = ''
  ): { body: string; writtenAt: string } => ({
    body,
    writtenAt: subMinutes(now, minutesAgo).toISOString(),
  });

  const direct = await openDirect(priya, maya);
  await say(priya, direct, written(190, 'Is Steady too quick for a first go?'));
  await say(maya, direct, written(184, 'Not at all. Nobody gets dropped.'));
  await say(priya, direct, written(183, 'Then I might just come!'));

  const rideChat = await openRideChat(ewan, saturday);
  await say(ewan, rideChat, written(120, 'I have the pump and spare tubes.'));

  const [general] = await channelsOf(maya, { id: CLUB_ID });
  if (!general) return;
  await say(sam, general, {
    ...written(95, 'The coast road has its new surface'),
    type: 'photo',
    mediaId: await takePhoto(sam, 'sun'),
  });
  await say(ana, general, written(48, 'Dry on Saturday. Usual loops?'));
  const invite = await say(maya, general, {
    ...written(41),
    type: 'rideInvite',
    rideId: saturday.id,
  });
  const cake = await say(tom, general, written(26, 'In, if we stop for cake'));
  await say(jon, general, {
    ...written(12, 'When have we not?'),
    replyToId: cake.id,
  });
  for (const rider of [ana, jon, ewan]) await react(rider, invite).expect(200);
  for (const rider of [ana, sam]) await react(rider, cake, '😂').expect(200);
}
