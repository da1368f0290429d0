// Says which state of its country a stop lies in, since each has its own holidays.
// An extract seldom holds a state's whole outline, so the nearest town tells.

import { getAllCitiesOfCountry, type ICity } from '@countrystatecity/countries';
import { iso1A2Code } from '@rapideditor/country-coder';
import { metresBetween, type LatLng } from '@softpedal/shared';

const townsByCountry = new Map<string, ICity[]>();

async function townsOf(country: string): Promise<ICity[]> {
  const towns =
    townsByCountry.get(country) ?? (await getAllCitiesOfCountry(country));
  townsByCountry.set(country, towns);
  return towns;
}

/** The part of its ISO 3166-2 code that follows the country's. */
export async function stateCodeAt(point: LatLng): Promise<string | null> {
  const country = iso1A2Code([point.lng, point.lat]);
  if (!country) return null;
  let stateCode = null;
  let nearestM = Infinity;
  for (const town of await townsOf(country)) {
    const at = { lat: Number(town.latitude), lng: Number(town.longitude) };
    const distanceM = metresBetween(point, at);
    if (distanceM >= nearestM) continue;
    stateCode = town.state_code;
    nearestM = distanceM;
  }
  return stateCode;
}
