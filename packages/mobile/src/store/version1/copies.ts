// Upgrades the offline copies of storage version 1. Each `V1` type in this
// folder lists the fields of that time, so a new field fails the type check
// until its upgrade gives it a value.

import type { Page } from '@softpedal/shared';
import { upgradeChatHistory, upgradeThread } from './chat';
import { upgradeMedia } from './media';
import { upgradeRide, upgradeRideSummary } from './rides';
import { upgradePoi, upgradeRoute, upgradeRouteSummary } from './routes';

function eachItem<Old, New>(
  upgrade: (old: Old) => New
): (page: Page<Old>) => Page<New> {
  return page => ({ ...page, items: page.items.map(upgrade) });
}

/** By how a copy's name begins. Any other copy still has today's form. */
const UPGRADES: [string, (old: never) => unknown][] = [
  ['chat-', upgradeChatHistory],
  ['group-channels-', eachItem(upgradeThread)],
  ['media-', eachItem(upgradeMedia)],
  ['ride-', upgradeRide],
  ['rides-', eachItem(upgradeRideSummary)],
  ['route-', upgradeRoute],
  ['routes', eachItem(upgradeRouteSummary)],
  ['stops-', eachItem(upgradePoi)],
  ['threads', eachItem(upgradeThread)],
];

export function upgradeCopy(name: string, old: unknown): unknown {
  const [, upgrade] = UPGRADES.find(([start]) => name.startsWith(start)) ?? [];
  return upgrade ? upgrade(old as never) : old;
}
