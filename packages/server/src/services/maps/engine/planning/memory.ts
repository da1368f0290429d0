// Remembers Valhalla's answers, so that moving one waypoint asks again only for
// the two legs beside it.

import { LRUCache } from 'lru-cache';

const REMEMBERED_ANSWERS = 10_000;
/** About 2,000 km of road. */
const REMEMBERED_POINTS = 60_000;

type Recall<Answer> = (
  key: string,
  ask: () => Promise<Answer>
) => Promise<Answer>;

export function createMemory<Answer>(
  countPoints: (answer: Answer) => number = () => 1
): Recall<Answer> {
  const answers = new LRUCache<
    string,
    { answer: Answer },
    () => Promise<Answer>
  >({
    max: REMEMBERED_ANSWERS,
    maxSize: REMEMBERED_POINTS,
    sizeCalculation: ({ answer }) => countPoints(answer),
    // An answer that is pushed out before it has come is still waited for.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: ask }) => ({
      answer: await ask(),
    }),
  });
  return async (key, ask) =>
    (await answers.forceFetch(key, { context: ask })).answer;
}
