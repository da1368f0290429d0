// The one rule for climb, on routes and tracks alike.

const THRESHOLD_M = 5;

/**
 * For each height, the climb so far. A rise counts whole, from its low point to
 * its high point, once it reaches 5 m, and ends once the height has fallen 5 m.
 * Smaller wobbles are noise.
 */
export function climbsAlong(heights: number[]): number[] {
  let total = 0;
  let low = heights[0] ?? 0;
  let high = low;
  return heights.map(height => {
    const isRise = high - low >= THRESHOLD_M;
    const riseEnded = isRise && high - height >= THRESHOLD_M;
    if (riseEnded) total += high - low;
    if (riseEnded || height < low) {
      low = height;
      high = height;
    }
    high = Math.max(high, height);
    return Math.round(high - low >= THRESHOLD_M ? total + high - low : total);
  });
}

export function totalClimb(heights: number[]): number {
  return climbsAlong(heights)[heights.length - 1] ?? 0;
}

/** The indexes of the hilltops and valley floors between which rises count. */
export function turningPoints(heights: number[]): number[] {
  const turns: number[] = [];
  let low = { index: 0, height: Infinity };
  let high = { index: 0, height: -Infinity };
  let heading: 'up' | 'down' | null = null;
  heights.forEach((height, index) => {
    if (height < low.height) low = { index, height };
    if (height > high.height) high = { index, height };
    if (heading !== 'up' && height - low.height >= THRESHOLD_M) {
      turns.push(low.index);
      [heading, high] = ['up', { index, height }];
    } else if (heading !== 'down' && high.height - height >= THRESHOLD_M) {
      turns.push(high.index);
      [heading, low] = ['down', { index, height }];
    }
  });
  return turns;
}
