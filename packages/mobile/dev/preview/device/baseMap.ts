// Draws the imported region's streets as map tiles, with no outside host.

import { decodeLine, type RoadClass } from '@softpedal/shared';
import L from 'leaflet';
import { fetchStreets } from '../devTools';

const TILE_SIZE = 256;

export const GROUND = { light: '#E9EEE2', dark: '#25282B' };
const INKS = {
  light: { main: '#F8D98E', minor: '#FFFFFF', path: '#BFD9B8' },
  dark: { main: '#5C5F63', minor: '#3F4347', path: '#2D4434' },
};
const WIDTHS = { main: 1.5, minor: 1, path: 0.7 };

function kindOf(roadClass: RoadClass): keyof typeof WIDTHS {
  if (roadClass === 'major') return 'main';
  return ['cycleway', 'path'].includes(roadClass) ? 'path' : 'minor';
}

const streets = fetchStreets().then(rows =>
  rows
    .map(({ polyline, roadClass }) => {
      const points = decodeLine(polyline).map(point =>
        L.CRS.EPSG3857.latLngToPoint(L.latLng(point), 0)
      );
      return { points, bounds: L.bounds(points), kind: kindOf(roadClass) };
    })
    .sort((one, other) => WIDTHS[one.kind] - WIDTHS[other.kind])
);

export class BaseMap extends L.GridLayer {
  constructor(private readonly scheme: 'light' | 'dark') {
    super({ tileSize: TILE_SIZE });
  }

  protected createTile(coords: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    const brush = canvas.getContext('2d');
    if (brush) this.draw(brush, coords);
    return canvas;
  }

  private async draw(
    brush: CanvasRenderingContext2D,
    { x, y, z }: L.Coords
  ): Promise<void> {
    const scale = 2 ** z;
    const corner = L.point(x, y).multiplyBy(TILE_SIZE);
    const area = L.bounds(
      corner.divideBy(scale),
      corner.add([TILE_SIZE, TILE_SIZE]).divideBy(scale)
    ).pad(0.05);
    brush.scale(devicePixelRatio, devicePixelRatio);
    brush.lineCap = brush.lineJoin = 'round';
    for (const { points, bounds, kind } of await streets) {
      if (!bounds.intersects(area)) continue;
      brush.strokeStyle = INKS[this.scheme][kind];
      brush.lineWidth = WIDTHS[kind] * Math.max(1, z - 9.5);
      brush.beginPath();
      points.forEach(point =>
        brush.lineTo(point.x * scale - corner.x, point.y * scale - corner.y)
      );
      brush.stroke();
    }
  }
}
