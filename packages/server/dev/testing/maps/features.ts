// Loads a tiny map's stops and addresses, for tests that need no routing.

import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BaseContext } from '../../../src/context';
import { inLongTransaction } from '../../../src/db/database';
import {
  surveyExtract,
  type Survey,
} from '../../../src/services/places/extract/survey';
import {
  dropStopsOffMap,
  loadFeatures,
} from '../../../src/services/places/loadFeatures';
import type { Drawing } from '../../sampleRegion/drawing';
import { encodePbf } from '../../sampleRegion/encodePbf';
import { tinyMap } from './tinyMaps';

type Loading = Promise<Survey>;

export async function loadExtract(
  context: BaseContext,
  pbfPath: string
): Loading {
  const survey = await surveyExtract(pbfPath);
  await inLongTransaction(context, async ({ db }) => {
    await loadFeatures(db, survey, () => undefined);
    await dropStopsOffMap(db);
  });
  return survey;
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
