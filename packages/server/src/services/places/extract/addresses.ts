// Reads a feature's address from its tags.

import type { Part } from '../words';
import type { Tags } from './readFeatures';
import type { Locality } from './towns';

export interface Address {
  /** "5 Albert Road", or as much of it as is known. */
  line: string;
  town: Part;
  /** Every settlement by which someone might look for it. */
  settlements: Part[];
}

export function addressOf(tags: Tags, nearest: Locality): Address {
  const street = tags['addr:street'] ?? tags['addr:place'];
  // In a village, an address's city is often only where its post is sorted.
  const towns = [
    tags['addr:village'],
    tags['addr:suburb'] === nearest.town ? nearest.town : nearest.village,
    tags['addr:town'],
    tags['addr:city'],
  ];
  return {
    line: [tags['addr:housenumber'], street].filter(Boolean).join(' '),
    town: towns.find(Boolean) ?? nearest.town,
    settlements: [
      ...towns,
      tags['addr:suburb'],
      tags['addr:hamlet'],
      nearest.town,
      ...nearest.nearby,
    ],
  };
}
