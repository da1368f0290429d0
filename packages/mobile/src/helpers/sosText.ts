// Words the text message that a rider sends their emergency contacts.

import type { LatLng, SosLink } from '@softpedal/shared';
import type { TFunction } from 'i18next';

interface SosFacts {
  riderName: string;
  /** With the time of the fix, already in words. */
  position: (LatLng & { time: string }) | null;
  /** Those of the contacts it goes to. None until the SOS has arrived. */
  links: SosLink[];
}

/** With decimal points in every language, as map apps read them. */
export function coordinatesText({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Each link goes by its contact's name, so "opened" tells who has seen it. */
function linkLines(t: TFunction, links: SosLink[]): string[] {
  return links.map(({ name, url }) =>
    links.length === 1
      ? t('safety.text.link', { url })
      : t('safety.text.namedLink', { name, url })
  );
}

export function sosText(
  t: TFunction,
  { riderName, position, links }: SosFacts
): string {
  return [
    t('safety.text.help', { name: riderName }),
    position
      ? t('safety.text.position', {
          time: position.time,
          coordinates: coordinatesText(position),
        })
      : t('safety.text.noPosition'),
    ...linkLines(t, links),
  ].join('\n');
}
