// The map engine's process. It serves one region, or none, for all its life.

import { ApiError } from '../../../helpers/errors';
import { refuseWithoutMap, type StoredRegion } from '../region';
import { describeLine } from './givenLine';
import type { Answer, Question, Task, Tasks } from './messages';
import { createPlanner } from './planner';
import { readGpx } from '../../routes/files/readGpx';
import { openValhalla } from './valhalla';

const region: StoredRegion | null = JSON.parse(process.argv[2] ?? 'null');
const valhalla = region && openValhalla(region);

const tasks: Tasks = {
  heightsAt: valhalla ? valhalla.heightsAt : refuseWithoutMap,
  plan: valhalla ? createPlanner(valhalla) : refuseWithoutMap,
  describeLine: line => describeLine(valhalla, line),
  importGpx: async file => describeLine(valhalla, await readGpx(file)),
};

async function answer<Name extends Task>({
  id,
  task,
  input,
}: Question<Name>): Promise<Answer> {
  try {
    return { id, output: await tasks[task](input) };
  } catch (error) {
    if (!(error instanceof ApiError)) return { id, fault: error };
    const { code, message, details } = error;
    return { id, refusal: { code, message, details } };
  }
}

process.on('message', async (question: Question) => {
  process.send?.(await answer(question));
});
// The channel closes however the server ends, also when it is killed.
process.on('disconnect', () => process.exit());
