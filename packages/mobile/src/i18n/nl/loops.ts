import type { Dutch } from '../languages';

export const loops: Dutch['loops'] = {
  title: 'Rondje zoeken',
  name: '{{heading}} via {{via}}',
  directions: {
    north: 'Noord',
    northEast: 'Noordoost',
    east: 'Oost',
    southEast: 'Zuidoost',
    south: 'Zuid',
    southWest: 'Zuidwest',
    west: 'West',
    northWest: 'Noordwest',
  },
  hills: { flat: 'Vlak', rolling: 'Glooiend', hilly: 'Heuvelachtig' },
  ask: {
    length: 'Hoe ver?',
    hills: 'Hoeveel klimmen?',
    start: 'Wanneer vertrek je?',
  },
  withStop: 'Koffiestop',
  withoutStop: 'Geen stop',
  open: 'open bij aankomst',
  hoursUnknown: 'tijden onbekend',
  noCafe: 'Geen koffiestop gevonden voor dit rondje',
  others: 'Andere',
  use: 'Kies dit rondje',
  saveAndPlan: 'Opslaan en rit plannen',
  askStart: 'Waar start je? Tik op de kaart of zoek een plek.',
  offMap:
    'Daar ligt geen weg van onze kaart. Die beslaat {{area}}: tik erop of zoek een plek.',
  noneTitle: 'Geen rondje vanaf hier',
  noneMessage: 'We vonden geen weg rond. Probeer een andere start.',
  nearest:
    'Geen rondje van {{distance}} gevonden. Dit komt het dichtst in de buurt.',
};
