// Words the text message that a rider sends their emergency contacts.

import type { LatLng } from '@softpedal/shared';
import type { TFunction } from 'i18next';

interface SosFacts {
  riderName: string;
  /** With the time of the fix, already in words. */
  position: (LatLng & { time: string }) | null;
  /** Of the live link. There is none until the SOS has arrived. */
  url?: string;
}

/** With decimal points in every language, as map apps read them. */
export function coordinatesText({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function sosText(
  t: TFunction,
  { riderName, position, url }: SosFacts
): string {
  return [
    t('safety.text.help', { name: riderName }),
    position
      ? t('safety.text.position', {
          time: position.time,
          coordinates: coordinatesText(position),
        })
      : t('safety.text.noPosition'),
    ...(url ? [t('safety.text.link', { url })] : []),
  ].join('\n');
}
