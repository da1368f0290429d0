// The sample island's coast, woods, lake and hills.

import { blob, winding } from './curves';
import type { Drawing, Spot } from './drawing';

export const ISLET: Spot = [-500, 6900];

// prettier-ignore
const COAST: Spot[] = [
  [0, 5050], [-1000, 5400], [-2800, 5500], [-5200, 4300], [-7600, 3200],
  [-9300, 1300], [-10100, -900], [-8400, -2700], [-6300, -4400],
  [-4300, -3950], [-2300, -5500], [300, -5050], [1100, -5100], [2600, -5900],
  [3900, -4450], [5900, -4500],
  [8000, -3400], [9900, -1100], [9050, 600], [9500, 2700], [6800, 4500],
  [4500, 5300], [2200, 5900], [900, 5300], [0, 5050],
];

const HILLS: { name: string; top: Spot; riseM: number; widthM: number }[] = [
  { name: 'Merrow Beacon', top: [-4700, -700], riseM: 215, widthM: 1900 },
  { name: 'Orrin Down', top: [300, -2400], riseM: 150, widthM: 1400 },
  { name: 'Kite Hill', top: [6200, 1300], riseM: 120, widthM: 1300 },
  { name: 'Barrow Knap', top: [-2400, 2900], riseM: 85, widthM: 1200 },
  { name: 'Salt Tor', top: [4600, -3100], riseM: 70, widthM: 900 },
];

const WOODS: { name: string; centre: Spot; radiusM: number }[] = [
  { name: 'Hollow Wood', centre: [-6500, 1100], radiusM: 750 },
  { name: 'Abbot’s Copse', centre: [-1500, 1300], radiusM: 520 },
  { name: 'Cobley Forest', centre: [6700, -900], radiusM: 800 },
  { name: 'Long Plantation', centre: [1700, -1300], radiusM: 560 },
];

export function islandHeight([east, north]: Spot): number {
  const inland = 1 - Math.sqrt((east / 10_200) ** 2 + (north / 5800) ** 2);
  if (inland <= 0) return 0;
  let height = 28 + 9 * Math.sin(east / 520) * Math.cos(north / 610);
  for (const { top, riseM, widthM } of HILLS) {
    const awayM = Math.hypot(east - top[0], north - top[1]);
    height += riseM * Math.exp(-((awayM / widthM) ** 2));
  }
  return height * Math.min(1, inland * 6);
}

export function drawLand(map: Drawing): void {
  map.node([-900, -500], { place: 'island', name: 'Isle of Merrow' });
  map.node([-640, 7000], { place: 'hamlet', name: 'Little Merrow' });
  map.way(winding(COAST, 0.07), { natural: 'coastline' });
  map.way(blob(ISLET, 420), { natural: 'coastline' });
  map.way(blob([-2900, -900], 260), { natural: 'water', name: 'High Mere' });
  for (const { name, centre, radiusM } of WOODS) {
    map.way(blob(centre, radiusM), { natural: 'wood', name });
  }
  for (const { name, top } of HILLS) map.node(top, { natural: 'peak', name });
}
