// The face of a conversation: the other rider, the group, or a bike for a ride.

import type { Thread } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import Avatar from '../basics/Avatar';
import IconDisc from '../basics/IconDisc';

interface ThreadAvatarProps {
  thread: Thread;
  size: number;
}

export default function ThreadAvatar({
  thread: { groupId, groupName, kind, peer },
  size,
}: ThreadAvatarProps): ReactElement {
  if (peer) return <Avatar {...peer} size={size} />;
  if (groupId && groupName)
    return <Avatar id={groupId} displayName={groupName} size={size} />;
  return <IconDisc glyph={kind === 'ride' ? Bike : User} size={size} />;
}
