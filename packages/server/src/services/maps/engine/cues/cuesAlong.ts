// The cues along a run of edges: its start, turns, roundabouts and ferries.

import type { Manoeuvre, Turn } from '@softpedal/shared';
import type { RiddenEdge } from '../course/edges';
import { isFerry } from '../course/stretches';
import type { Edge } from '../valhalla/answers';
import { cueAtEndOf, exitsAtEndOf, nameOf, turnBetween } from './junctions';

/** The map draws one crossing as several junctions, up to this far apart. */
const ONE_JUNCTION_M = 15;
/** An unnamed link shorter than this takes the name of the road it leads to. */
const LINK_M = 40;

/** From the edge that leads into a manoeuvre to the one that leaves it. */
interface Passage {
  manoeuvre: Manoeuvre;
  alongM: number;
  into: Edge;
  outIndex: number;
  exit?: number;
}

function manoeuvreAfter(edge: RiddenEdge, out: Edge): Manoeuvre | null {
  if (isFerry(out)) return isFerry(edge.road) ? null : 'ferry';
  if (isFerry(edge.road)) return 'straight';
  return out.roundabout ? 'roundabout' : cueAtEndOf(edge, out);
}

function isPlainTurn({ manoeuvre, into }: Passage): boolean {
  return (
    !['start', 'ferry', 'roundabout'].includes(manoeuvre) && !isFerry(into)
  );
}

function isOneJunction(first: Passage, second: Passage): boolean {
  const isClose = second.alongM - first.alongM <= ONE_JUNCTION_M;
  return isClose && isPlainTurn(first) && isPlainTurn(second);
}

function passagesAlong(edges: RiddenEdge[]): Passage[] {
  const passages: Passage[] = [];
  let exitsPassed = 0;
  edges.forEach((edge, outIndex) => {
    const before = edges[outIndex - 1] ?? edge;
    const into = before.road;
    const out = edge.road;
    const here = { alongM: edge.fromM, into, outIndex };
    const last = passages.at(-1);
    if (!last) {
      passages.push({ ...here, manoeuvre: 'start' });
      if (out.roundabout) passages.push({ ...here, manoeuvre: 'roundabout' });
    } else if (into.roundabout && out.roundabout) {
      exitsPassed += exitsAtEndOf(before);
    } else if (into.roundabout) {
      last.outIndex = outIndex;
      last.exit = exitsPassed + 1;
      exitsPassed = 0;
    } else {
      const manoeuvre = manoeuvreAfter(before, out);
      if (!manoeuvre) return;
      const passage = { ...here, manoeuvre };
      if (isOneJunction(last, passage)) {
        last.outIndex = outIndex;
        last.manoeuvre = turnBetween(last.into, out);
      } else {
        passages.push(passage);
      }
    }
  });
  return passages;
}

function roadNameOf(edges: RiddenEdge[]): string | null {
  const startM = edges[0]?.fromM ?? 0;
  const named = edges.find(
    ({ road, fromM }) => road.names && fromM - startM < LINK_M
  );
  return named ? nameOf(named.road) : null;
}

export function cuesAlong(edges: RiddenEdge[]): Turn[] {
  const passages = passagesAlong(edges);
  return passages.map((passage, index) => {
    const { manoeuvre, alongM, exit, into, outIndex } = passage;
    const onward = edges.slice(outIndex, passages[index + 1]?.outIndex);
    const roadName = roadNameOf(onward);
    const staysOn =
      isPlainTurn(passage) &&
      manoeuvre !== 'uTurn' &&
      roadName !== null &&
      roadName === nameOf(into);
    return { manoeuvre, roadName, exit, alongM, ...(staysOn && { staysOn }) };
  });
}
