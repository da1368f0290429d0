// The sample island's cafés, restaurants, taps, bike shops and picnic sites.

import type { Drawing, Spot, Tags } from './drawing';

const DAILY = 'Mo-Su 08:00-17:00';
const EARLY = 'Mo-Su 06:30-11:00';
const NOT_MONDAY = 'Tu-Su 09:00-16:30';
const WEEKENDS = 'Sa,Su 09:30-16:00';
const SHOP = 'Mo-Fr 09:00-17:30; Sa 08:30-16:00';
const PUB = 'Mo-Su 11:30-23:00';
const MEALS = 'We-Su 12:00-14:30,18:00-22:00';

type Business = [name: string, spot: Spot, hours?: string];

const CAFES: Business[] = [
  ['The Slipstream', [30, 4350], DAILY],
  ['Quayside Coffee', [-55, 4920], 'Mo-Su 06:30-18:00'],
  ['Café Mérou', [-250, 4470], NOT_MONDAY],
  ['The Signal Box', [2040, 2910], DAILY],
  ['Windmill Tea Room', [3010, 4835], NOT_MONDAY],
  ['Eastcombe Bakehouse', [5830, 3735], EARLY],
  ['The Crab Pot', [8740, 610], DAILY],
  ['Salt & Crumb', [6630, -3035], NOT_MONDAY],
  ['Chine Kiosk', [3910, -4235], WEEKENDS],
  ['Orrin Beach Café', [1000, -4845], DAILY],
  ['The Willow Kettle', [-4020, -3540]],
  ['Last Light Café', [-8635, -560], DAILY],
  ['Ford Cottage Teas', [-5830, 2935], WEEKENDS],
  ['The Granny Gear', [-3760, -35], DAILY],
  ['Ashmoor Stores', [40, 340], 'Mo-Sa 07:30-18:00; Su 08:00-12:00'],
  ['Platform Two', [4250, 245], DAILY],
  ['Barrow Farm Dairy', [-2565, 2180]],
  ['Puffin Hut', [-470, 6900], WEEKENDS],
];

const RESTAURANTS: Business[] = [
  ['The Pilot Boat', [190, 4620], PUB],
  ['Trattoria Lucia', [-110, 4190], MEALS],
  ['Gullhaven Fish House', [8720, 720], MEALS],
  ['The Wreckers', [-8590, -700], PUB],
  ['The Fleece', [-45, 255], PUB],
  ['Undercliff Kitchen', [-1500, -4535]],
];

const BIKE_SHOPS: Business[] = [
  ['Merrow Cycles', [270, 4315], SHOP],
  ['Trailside Bike Works', [4130, 150], DAILY],
  ['Spoke & Sprocket', [-5700, 2900], SHOP],
];

// prettier-ignore
const TAPS: Spot[] = [
  [-20, 4020], [5770, 3680], [6570, -2975], [960, -4770], [-3830, 25],
  [3120, -1985], [-7920, 1510],
];

const PICNIC_SITES: [name: string, spot: Spot][] = [
  ['Beacon View', [-6200, -670]],
  ['Down Gate', [-335, -2080]],
  ['North Cliff', [-3000, 4535]],
  ['Kite Hill Top', [6400, 730]],
  ['Viaduct Meadow', [2790, 2020]],
  ['Wreckers Cove', [-6720, -2930]],
];

export function drawStops(map: Drawing): void {
  let count = 0;
  function drawBusinesses(businesses: Business[], kind: Tags): void {
    for (const [name, spot, hours] of businesses) {
      count += 1;
      // Ofcom keeps the 01632 960 numbers for fiction.
      const phone = `+44 1632 960${100 + count}`;
      const details: Tags = hours ? { opening_hours: hours, phone } : {};
      const draw = count % 4 === 0 ? map.building : map.node;
      draw(spot, { ...kind, name, ...details });
    }
  }
  drawBusinesses(CAFES, { amenity: 'cafe' });
  drawBusinesses(RESTAURANTS, { amenity: 'restaurant' });
  drawBusinesses(BIKE_SHOPS, { shop: 'bicycle' });
  for (const spot of TAPS) map.node(spot, { amenity: 'drinking_water' });
  for (const [name, spot] of PICNIC_SITES) {
    map.node(spot, { tourism: 'picnic_site', name });
  }
}
