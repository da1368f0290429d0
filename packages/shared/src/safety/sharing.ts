// Decides what a viewer may see of a rider's live data.

import type { ShareDefault } from '../accounts/users';

export interface Scope {
  location: boolean;
  speed: boolean;
  power: boolean;
}

/** How one viewer stands to one rider on one ride. */
export interface ViewerRelation {
  isSelf: boolean;
  viewerIsGoing: boolean;
  blockedEitherWay: boolean;
  /** Not a leader, not invited by one, no friend, and in no group of the rider's. */
  isStranger: boolean;
  /** The ride has left, and the viewer is not out on it. */
  viewerStaysBehind: boolean;
  shareDefault: ShareDefault;
  riderInSos: boolean;
  sharesGroup: boolean;
  isFollower: boolean;
  /** What the rider last granted this viewer. It outlives an unfollow. */
  grantedScope: Scope | null;
}

const EVERYTHING: Scope = { location: true, speed: true, power: true };
const NOT_SHARING: Scope = { location: false, speed: false, power: false };

/** Null means nothing at all; an empty scope still shows "Not sharing". */
export function visibleScope(relation: ViewerRelation): Scope | null {
  if (relation.isSelf) return EVERYTHING;
  if (!relation.viewerIsGoing || relation.blockedEitherWay) return null;
  const mustStart = relation.isStranger && relation.viewerStaysBehind;
  if (mustStart && !relation.riderInSos) return null;

  const shareDefault = relation.riderInSos ? 'everyone' : relation.shareDefault;
  if (shareDefault === 'none') return NOT_SHARING;
  if (relation.isFollower) return relation.grantedScope ?? NOT_SHARING;

  const isIncluded =
    shareDefault === 'everyone' ||
    (shareDefault === 'group' && relation.sharesGroup);
  if (!isIncluded) return NOT_SHARING;

  // Unfollowing must not win back what the rider denied.
  return { ...(relation.grantedScope ?? EVERYTHING), power: false };
}
