// The shapes of the app's mark, on a square of 100 by 100.

export const logo = {
  road: 'M68 26H43a12 12 0 0 0 0 24h14a12 12 0 0 1 0 24H32',
  roadWidth: 6,
  riders: [
    { cx: 68, cy: 26, r: 7.5 },
    { cx: 50, cy: 50, r: 7.5 },
    { cx: 32, cy: 74, r: 7.5 },
  ],
} as const;
