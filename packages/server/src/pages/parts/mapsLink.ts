// A link to a spot in the reader's own maps app. A desktop gets a web map.

import type { LatLng } from '@softpedal/shared';

export function mapsLink(
  spot: LatLng,
  name: string,
  userAgent: string
): string {
  const [lat, lng] = [spot.lat.toFixed(5), spot.lng.toFixed(5)];
  if (/iPhone|iPad|Macintosh/.test(userAgent)) {
    return `maps://?ll=${lat},${lng}&q=${encodeURIComponent(name)}`;
  }
  if (/Windows|X11/.test(userAgent)) {
    return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=16`;
  }
  return `geo:${lat},${lng}?q=${lat},${lng}`;
}
