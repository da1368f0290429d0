// Which terrain tiles an extract needs. Open sea and a ferry's far end need none.

import { readFeatures } from '../../places/extract/readFeatures';
import { tileNameAt } from './terrain';

export async function tilesUnderRoads(extract: string): Promise<string[]> {
  const names = new Set<string>();
  for await (const features of readFeatures(extract)) {
    for (const { type, tags, points } of features) {
      if (type !== 'way' || !tags.highway || tags.route === 'ferry') continue;
      for (const point of points) names.add(tileNameAt(point));
    }
  }
  return [...names].sort();
}
