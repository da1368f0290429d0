// What the rider asks of a loop, the loops found for it, and the one chosen.

import { skipToken } from '@reduxjs/toolkit/query';
import { MOST_SEEN_LOOPS, type LatLng, type Loop } from '@softpedal/shared';
import { useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import { usualLoop, type LoopOptions } from '../../helpers/routes/loops';
import { useFindLoopsQuery } from '../../services/routes/routes';
import { useMyPosition } from '../map/useMyPosition';
import { useFormat } from '../useFormat';

export interface LoopSearch {
  /** Null until the phone or the rider says where. */
  start: LatLng | null;
  options: LoopOptions;
  /** Undefined while they are being found, or could not be. */
  loops: Loop[] | undefined;
  chosen: Loop | undefined;
  error: unknown;
  startAt(point: LatLng): void;
  change(options: Partial<LoopOptions>): void;
  choose(loop: Loop): void;
  findOthers(): void;
  retry(): void;
}

/** Each press of Others asks again, for loops unlike those seen so far. */
const FIRST_ROUND = { seed: 0, unlike: [] as string[] };

export function useLoopSearch(): LoopSearch {
  const { clock } = useDevice();
  const { units } = useFormat();
  const { position } = useMyPosition();
  const [start, setStart] = useState<LatLng | null>(null);
  const [options, setOptions] = useState(() => usualLoop(clock.now(), units));
  const [round, setRound] = useState(FIRST_ROUND);
  const [pressed, choose] = useState<Loop>();
  // Only the first fix counts, or a later one would take the loops away.
  if (position && !start) setStart(position);

  const query = useFindLoopsQuery(
    start ? { start, ...options, ...round } : skipToken,
    { refetchOnMountOrArgChange: false }
  );
  const loops = query.currentData?.items;

  return {
    start,
    options,
    loops,
    choose,
    chosen: loops?.find(loop => loop === pressed) ?? loops?.[0],
    error: query.isFetching ? undefined : query.error,
    retry: query.refetch,
    startAt({ lat, lng }) {
      setStart({ lat, lng });
      setRound(FIRST_ROUND);
    },
    change(changes) {
      setOptions({ ...options, ...changes });
      setRound(FIRST_ROUND);
    },
    findOthers() {
      const seen = [
        ...round.unlike,
        ...(loops ?? []).map(loop => loop.polyline),
      ];
      setRound({
        seed: round.seed + 1,
        unlike: seen.slice(-MOST_SEEN_LOOPS),
      });
    },
  };
}
