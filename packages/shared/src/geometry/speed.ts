// Speeds in km/h, from distances in metres and times in seconds.

export const KMH_IN_A_METRE_A_SECOND = 3.6;

export function kmhOver(metres: number, seconds: number): number {
  return (metres / seconds) * KMH_IN_A_METRE_A_SECOND;
}

export function secondsAt(kmh: number, metres: number): number {
  return (metres / kmh) * KMH_IN_A_METRE_A_SECOND;
}
