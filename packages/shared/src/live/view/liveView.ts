// Everything that the dashboard shows of the group, as data.

import type { LiveGroup } from '../liveGroup';
import type { RollCall } from '../rollCall';
import { riderViews, type RiderView } from './riderViews';
import { groupStrip, type GroupStrip } from './strip';

export interface LiveView {
  isOnline: boolean;
  riders: RiderView[];
  strip: GroupStrip;
  /** One for each regroup point, in the order given. */
  rollCalls: RollCall[];
}

export function viewLiveGroup(group: LiveGroup, now: number): LiveView {
  const { isOnline, rollCalls } = group;
  const riders = riderViews(group, now);
  return { isOnline, riders, strip: groupStrip(group, riders), rollCalls };
}
