// The positions of millions of OpenStreetMap elements, at 16 bytes each. An
// extract lists its elements by rising id, so a look-up is a binary search.

import type { LatLng } from '@softpedal/shared';

const UNITS_PER_DEGREE = 1e7;

export class PointTable {
  private count = 0;
  private lastFound = 0;
  private ids = new Float64Array(1024);
  private coordinates = new Int32Array(2048);

  add(id: number, { lat, lng }: LatLng): void {
    if (id < (this.ids[this.count - 1] ?? -Infinity)) {
      throw new Error('its elements are not sorted by id');
    }
    if (this.count === this.ids.length) this.grow();
    this.ids[this.count] = id;
    this.coordinates[2 * this.count] = Math.round(lat * UNITS_PER_DEGREE);
    this.coordinates[2 * this.count + 1] = Math.round(lng * UNITS_PER_DEGREE);
    this.count += 1;
  }

  /** Leaves out the ids that lie beyond the edge of the extract. */
  findAll(ids: number[]): LatLng[] {
    return ids.map(id => this.find(id)).filter(point => point !== null);
  }

  private find(id: number): LatLng | null {
    const index = this.indexFor(id);
    if (index >= this.count || this.ids[index] !== id) return null;
    this.lastFound = index;
    return {
      lat: (this.coordinates[2 * index] ?? 0) / UNITS_PER_DEGREE,
      lng: (this.coordinates[2 * index + 1] ?? 0) / UNITS_PER_DEGREE,
    };
  }

  /** Where the id is, or would be. */
  private indexFor(id: number): number {
    // Most of a way's nodes were drawn one after the other.
    if (this.ids[this.lastFound + 1] === id) return this.lastFound + 1;
    let low = 0;
    let high = this.count;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] ?? Infinity) < id) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private grow(): void {
    const { ids, coordinates } = this;
    this.ids = new Float64Array(ids.length * 2);
    this.ids.set(ids);
    this.coordinates = new Int32Array(coordinates.length * 2);
    this.coordinates.set(coordinates);
  }
}
