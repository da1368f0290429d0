// Loads a tiny map's stops and addresses, for tests that need no routing.

import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BaseContext } from '../../src/context';
import { inTransaction } from '../../src/db/database';
import { loadFeatures } from '../../src/services/places/loadFeatures';
import type { Drawing } from '../sampleRegion/drawing';
import { encodePbf } from '../sampleRegion/encodePbf';
import { tinyMap } from './maps';

type Loading = ReturnType<typeof loadFeatures>;

export function loadExtract(context: BaseContext, pbfPath: string): Loading {
  return inTransaction(context, ({ db }) =>
    loadFeatures(db, pbfPath, () => undefined)
  );
}

export async function loadExtractBytes(
  context: BaseContext,
  bytes: Buffer
): Loading {
  const pbfPath = path.join(context.settings.DATA_DIR, 'tiny.osm.pbf');
  await writeFile(pbfPath, bytes);
  return loadExtract(context, pbfPath);
}

export function loadTinyFeatures(
  context: BaseContext,
  draw: (map: Drawing) => void
): Loading {
  return loadExtractBytes(context, encodePbf(tinyMap(draw).drawing));
}
