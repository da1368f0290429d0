import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { at, importTinyMap } from '../../../../dev/testing/maps/tinyMaps';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { createLog } from '../../../helpers/log';
import { openMaps } from '../maps';
import { heightsAt } from '../terrain';

const server = await startTestServer();
await importTinyMap(server, map =>
  map.way(
    [
      [0, 0],
      [1000, 0],
    ],
    { highway: 'residential' }
  )
);
const ENDS = [at(0, 0), at(1000, 0)];
const END_TO_END = { waypoints: ENDS, roads: 'quiet' };

/** Maps that list each engine they start, and kill it while `fate.crashing`. */
async function watchedMaps(fate = { crashing: false }, parts = {}) {
  const pids = [];
  const log = createLog('info', {
    write(line) {
      const { childPid } = JSON.parse(line);
      if (!childPid) return;
      pids.push(childPid);
      if (fate.crashing) process.kill(childPid, 'SIGKILL');
    },
  });
  const context = { ...server.context, log, ...parts };
  const maps = await openMaps(context);
  onTestFinished(maps.close);
  const askMaps = (task, input) => maps[task](input, 'ana');
  const heightsOfEnds = () => heightsAt({ ...context, askMaps }, ENDS);
  return { maps, pids, heightsOfEnds };
}

test('with no region, heights are null and no engine starts', async () => {
  const settings = { DATA_DIR: `${server.context.settings.DATA_DIR}/empty` };
  const { heightsOfEnds, pids } = await watchedMaps(undefined, { settings });
  expect(await heightsOfEnds()).toEqual([null, null]);
  expect(pids).toEqual([]);
});

test('calls at the same time share one engine', async () => {
  const { maps, pids, heightsOfEnds } = await watchedMaps();
  await Promise.all([maps.plan(END_TO_END, 'ana'), heightsOfEnds()]);
  expect(pids).toHaveLength(1);
});

test('a crash refuses the call in progress, and the next one is answered', async () => {
  const fate = { crashing: true };
  const { maps } = await watchedMaps(fate);
  await expect(maps.plan(END_TO_END, 'ana')).rejects.toMatchObject({
    code: 'routing_unavailable',
  });
  fate.crashing = false;
  expect((await maps.plan(END_TO_END, 'ana')).distanceM).toBeCloseTo(1000, -1);
});

test('a crash leaves a track without terrain heights, not unsaved', async () => {
  const { heightsOfEnds } = await watchedMaps({ crashing: true });
  expect(await heightsOfEnds()).toEqual([null, null]);
});

test('closing ends the engine', async () => {
  const { maps, pids } = await watchedMaps();
  await maps.plan(END_TO_END, 'ana');
  await maps.close();
  expect(() => process.kill(pids[0], 0)).toThrow('ESRCH');
});

test.each([
  ['while the engine starts', ''],
  [
    'once the engine runs',
    "await engine.call({ task: 'plan' }).catch(() => {});",
  ],
])('the engine ends with a server that is killed %s', async (_, wait) => {
  const script = `
    import { startEngine } from '../maps';
    const engine = startEngine(null, console);
    ${wait}
    process.kill(process.pid, 'SIGKILL');`;
  const killed = spawn(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script],
    { cwd: import.meta.dirname }
  );
  // The engine shares the server's standard error, which closes once both end.
  expect(await once(killed, 'close')).toEqual([null, 'SIGKILL']);
});
