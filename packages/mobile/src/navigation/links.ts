// Which screen a link opens, whether it has the app's scheme or the server's address.

import { LINK_PREFIX } from '../config/links';
import type { StackParams } from './types';

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

const RIDE_PARTS = new Map<string | undefined, 'Dashboard' | 'RideSummary'>([
  ['live', 'Dashboard'],
  ['summary', 'RideSummary'],
]);

export function destinationOf(
  link: string,
  serverUrl: string
): Destination | null {
  const prefix = [LINK_PREFIX, `${serverUrl}/`].find(known =>
    link.startsWith(known)
  );
  if (!prefix) return null;
  const path = link.slice(prefix.length).match(/^[\w/-]*/)?.[0] ?? '';
  const [kind, id, part] = path.split('/');

  if (kind === 'profile') return { name: 'Profile', params: undefined };
  if (!id) return null;
  switch (kind) {
    case 'rides':
      return { name: RIDE_PARTS.get(part) ?? 'Ride', params: { rideId: id } };
    case 'chat':
      return { name: 'Conversation', params: { channelId: id } };
    case 'join':
      return { name: 'JoinGroup', params: { inviteCode: id } };
    case 'r':
      return { name: 'Rider', params: { userId: id } };
    case 'sos':
      return { name: 'SosView', params: { token: id } };
    default:
      return null;
  }
}
