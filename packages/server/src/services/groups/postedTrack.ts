// How the sharing gate applies to a track that was posted to a group.

import {
  visibleScope,
  type Scope,
  type ViewerRelation,
} from '@softpedal/shared';

interface Reader extends Pick<
  ViewerRelation,
  'isSelf' | 'isFollower' | 'grantedScope'
> {
  /** They are in the post's group, and not blocked either way. */
  seesPost: boolean;
}

/** Posting a track is a choice to show it, whatever the default for live data. */
export function scopeOnPostedTrack({
  seesPost,
  ...reader
}: Reader): Scope | null {
  return visibleScope({
    ...reader,
    viewerIsGoing: seesPost,
    blockedEitherWay: false,
    shareDefault: 'group',
    sharesGroup: true,
    isStranger: false,
    viewerStaysBehind: false,
    riderInSos: false,
  });
}
