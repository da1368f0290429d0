// The shapes that the preview draws as its base map, from the imported region.

import { encodeLine, simplifyLine } from '@softpedal/shared';
import type { Context } from '../../src/context';
import { currentRegion, extractIn } from '../../src/services/maps/region';
import {
  readFeatures,
  type Tags,
} from '../../src/services/places/extract/readFeatures';

const TOLERANCE_M = 3;

export interface Shape {
  /** A road class, or `wood`, `water` or `coast`. */
  kind: string;
  polyline: string;
}

function landscapeKind({ natural, landuse }: Tags): string | null {
  if (natural === 'wood' || landuse === 'forest') return 'wood';
  if (natural === 'water') return 'water';
  return natural === 'coastline' ? 'coast' : null;
}

export async function readMapPicture(context: Context): Promise<Shape[]> {
  const region = await currentRegion(context);
  if (!region) return [];
  const shapes: Shape[] = await context.db
    .selectFrom('streets')
    .select(['roadClass as kind', 'polyline'])
    .execute();
  for await (const features of readFeatures(extractIn(region.folder))) {
    for (const { type, tags, points } of features) {
      const kind = type === 'way' && landscapeKind(tags);
      if (kind)
        shapes.push({
          kind,
          polyline: encodeLine(simplifyLine(points, TOLERANCE_M)),
        });
    }
  }
  return shapes;
}
