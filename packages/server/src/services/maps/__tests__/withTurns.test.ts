import { expect, test } from 'vitest';
import { askingRider, withTurns } from '../engine/valhalla/withTurns';

test("a leg is routed while another rider's hundred are waiting", async () => {
  const started = [];
  const valhalla = withTurns({
    route: leg => new Promise(() => started.push(leg)),
  });
  askingRider.run('ana', () => {
    for (let leg = 0; leg < 100; leg++) void valhalla.route("Ana's");
  });
  void askingRider.run('ben', () => valhalla.route("Ben's"));
  await expect
    .poll(() => started.toSorted())
    .toEqual(["Ana's", "Ana's", "Ben's"]);
});
