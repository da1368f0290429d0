// The face of a ride's first leader, or a star where it has none.

import type { PaceGroup } from '@softpedal/shared';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import Avatar from '../../basics/Avatar';
import IconDisc from '../../basics/IconDisc';

interface LeaderFaceProps {
  group: PaceGroup;
}

export default function LeaderFace({ group }: LeaderFaceProps): ReactElement {
  const leader = group.leaders.find(({ role }) => role === 'leader');
  return leader ? (
    <Avatar {...leader} id={leader.userId} />
  ) : (
    <IconDisc glyph={Star} color="quiet" />
  );
}
