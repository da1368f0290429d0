// A map drawn in metres east and north of an origin, as OpenStreetMap's nodes
// and ways. Ways that share a spot meet there.

import { moveBy, type LatLng } from '@softpedal/shared';

export type Spot = [eastM: number, northM: number];
export type Tags = Record<string, string>;

export interface DrawnNode extends LatLng {
  id: number;
  tags: Tags;
}

export interface DrawnWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

export interface Drawing {
  origin: LatLng;
  nodes: DrawnNode[];
  ways: DrawnWay[];
  node(spot: Spot, tags?: Tags): DrawnNode;
  way(spots: Spot[], tags: Tags): void;
  /** A small closed outline around a spot. */
  building(centre: Spot, tags: Tags): void;
}

/** North and then east, so that a metre is a metre all over the map. */
export function positionOf(origin: LatLng, [eastM, northM]: Spot): LatLng {
  return moveBy(moveBy(origin, { eastM: 0, northM }), { eastM, northM: 0 });
}

export function newDrawing(origin: LatLng): Drawing {
  const nodes: DrawnNode[] = [];
  const ways: DrawnWay[] = [];
  const nodeBySpot = new Map<string, DrawnNode>();

  function node([eastM, northM]: Spot, tags: Tags = {}): DrawnNode {
    const key = `${Math.round(eastM * 10)},${Math.round(northM * 10)}`;
    let found = nodeBySpot.get(key);
    if (!found) {
      const position = positionOf(origin, [eastM, northM]);
      found = { id: nodes.length + 1, ...position, tags: {} };
      nodeBySpot.set(key, found);
      nodes.push(found);
    }
    Object.assign(found.tags, tags);
    return found;
  }

  function way(spots: Spot[], tags: Tags): void {
    const nodeIds = spots.map(spot => node(spot).id);
    ways.push({ id: ways.length + 1, nodeIds, tags });
  }

  function building([east, north]: Spot, tags: Tags): void {
    const outline: Spot[] = [
      [east - 7, north - 5],
      [east + 7, north - 5],
      [east + 7, north + 5],
      [east - 7, north + 5],
      [east - 7, north - 5],
    ];
    way(outline, { building: 'yes', ...tags });
  }

  return { origin, nodes, ways, node, way, building };
}
