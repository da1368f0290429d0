// Draws the imported region as map tiles, with no outside host.

import { decodeLine } from '@softpedal/shared';
import L from 'leaflet';
import { fetchShapes, type Shape } from '../devTools';

const TILE_SIZE = 256;

interface Ink {
  light: string;
  dark: string;
  /** A line's width. A shape with none is filled. */
  width?: number;
}

export const LAND: Ink = { light: '#EBEFE4', dark: '#26292C' };
const SEA: Ink = { light: '#C3DDF2', dark: '#15202C' };

// In the order that they are drawn.
const INKS: Record<Shape['kind'], Ink> = {
  coast: { ...SEA, width: 1.5 },
  wood: { light: '#D0E5C8', dark: '#22332A' },
  water: SEA,
  path: { light: '#DADFCF', dark: '#303437', width: 0.3 },
  cycleway: { light: '#A5CBA0', dark: '#33523C', width: 0.6 },
  service: { light: '#FFFFFF', dark: '#383C40', width: 0.4 },
  street: { light: '#FFFFFF', dark: '#3F4347', width: 0.8 },
  minor: { light: '#FFFFFF', dark: '#484C50', width: 1.2 },
  major: { light: '#F8D98E', dark: '#5F6266', width: 1.5 },
};
const ORDER = Object.keys(INKS);

interface Drawn {
  kind: Shape['kind'];
  points: L.Point[];
  bounds: L.Bounds;
}

async function loadPicture(): Promise<{ shapes: Drawn[]; isIslands: boolean }> {
  const shapes = (await fetchShapes())
    .sort((one, other) => ORDER.indexOf(one.kind) - ORDER.indexOf(other.kind))
    .map(({ kind, polyline }) => {
      const points = decodeLine(polyline).map(point =>
        L.CRS.EPSG3857.latLngToPoint(L.latLng(point), 0)
      );
      return { kind, points, bounds: L.bounds(points) };
    });
  // Only a coast that comes in closed rings can be filled. Any other is a line.
  const coasts = shapes.filter(({ kind }) => kind === 'coast');
  const isIslands =
    coasts.length > 0 &&
    coasts.every(({ points }) => `${points[0]}` === `${points.at(-1)}`);
  return { shapes, isIslands };
}

let picture: ReturnType<typeof loadPicture> | undefined;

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
    picture ??= loadPicture();
    const { shapes, isIslands } = await picture;
    const scale = 2 ** z;
    const corner = L.point(x, y).multiplyBy(TILE_SIZE);
    const area = L.bounds(
      corner.divideBy(scale),
      corner.add([TILE_SIZE, TILE_SIZE]).divideBy(scale)
    ).pad(0.05);

    brush.scale(devicePixelRatio, devicePixelRatio);
    brush.lineCap = brush.lineJoin = 'round';
    brush.fillStyle = (isIslands ? SEA : LAND)[this.scheme];
    brush.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

    for (const { kind, points, bounds } of shapes) {
      if (!bounds.intersects(area)) continue;
      const ink = kind === 'coast' && isIslands ? LAND : INKS[kind];
      brush.strokeStyle = brush.fillStyle = ink[this.scheme];
      brush.beginPath();
      points.forEach(point =>
        brush.lineTo(point.x * scale - corner.x, point.y * scale - corner.y)
      );
      if (ink.width) {
        brush.lineWidth = ink.width * Math.max(1, z - 9.5);
        brush.stroke();
      } else {
        brush.fill();
      }
    }
  }
}
