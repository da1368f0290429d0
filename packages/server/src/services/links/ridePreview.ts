// The words and the picture that a chat app shows for a ride's link.

import type { Language } from '@softpedal/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { translator } from '../../i18n';
import { createFormat } from '../../i18n/format';
import {
  findLinkedRide,
  listPaceGroups,
  type LinkedPaceGroup,
  type LinkedRide,
} from './linkedRide';
import { sketchRoutes } from './routeSketch';

/** By content, so that asking often costs nothing and a change shows at once. */
const pictures = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: 100,
  fetchMethod: (_key, _stale, { context: draw }) => draw(),
});

/** When, where and how far. */
export function previewDetails(
  ride: LinkedRide,
  groups: LinkedPaceGroup[],
  language: Language
): string[] {
  const t = translator(language);
  const format = createFormat(language, ride);
  const [only, ...others] = groups;
  return [
    ride.state === 'cancelled' ? t('ridePage.cancelled') : '',
    format.dayAndTime(ride.startsAt),
    ride.meetLabel,
    only && others.length === 0
      ? format.route(only)
      : t('ridePage.paceGroups', { groups: groups.length }),
  ].filter(Boolean);
}

export async function previewPicture(
  context: Context,
  token: string,
  language: Language
): Promise<Buffer> {
  const ride = await findLinkedRide(context, token);
  const groups = await listPaceGroups(context, ride);
  const picture = {
    title: ride.title,
    details: previewDetails(ride, groups, language),
    sketch: sketchRoutes(groups),
  };
  return pictures.forceFetch(JSON.stringify(picture), {
    // Visitors have no account, so they all share one turn.
    context: () => context.workers.run('drawRidePicture', picture, 'visitors'),
  });
}
