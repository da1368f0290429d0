// A street with numbered houses along both sides.

import { spotBeside } from './curves';
import type { Drawing, Spot, Tags } from './drawing';

const SETBACK_M = 14;

interface Street {
  name: string;
  place: string;
  postcode: string;
  line: Spot[];
  tags?: Tags;
}

/** An invented postcode, such as MW1 2CT. */
export function postcodeOf(district: number, street: number): string {
  return `MW${district} ${(street % 9) + 1}${'ABDEFGHJLNPQ'.charAt(street)}T`;
}

export function drawStreet(
  map: Drawing,
  { name, place, postcode, line, tags }: Street
): void {
  map.way(line, { highway: 'residential', name, ...tags });
  const plots = line.flatMap((from, index) => {
    const to = line[index + 1];
    if (!to) return [];
    return [0.3, 0.7].flatMap(share => [
      spotBeside(from, to, share, SETBACK_M),
      spotBeside(from, to, share, -SETBACK_M),
    ]);
  });
  plots.forEach((plot, index) =>
    map.node(plot, {
      'addr:housenumber': String(index + 1),
      'addr:street': name,
      'addr:city': place,
      'addr:postcode': postcode,
    })
  );
}
