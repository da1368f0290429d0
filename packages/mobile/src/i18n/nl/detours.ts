import type { Dutch } from '../languages';

export const detours: Dutch['detours'] = {
  title: 'Breng me naar',
  places: {
    route: 'De route',
    group: 'De groep',
    stop: 'De volgende stop',
    finish: 'De finish',
  },
  nowhere: 'Deze rit heeft geen route en er staat niemand anders op de kaart.',
  aRider: 'Een fietser',
  planning: 'Weg zoeken…',
  unknown: 'Hun positie of de jouwe is onbekend.',
  shortWay: '{{distance}} via de korte weg',
  noWay: 'Geen weg gevonden: alleen de richting',
  offline: 'Zonder bereik alleen de richting',
  meetAt: 'Aansluiten bij {{unit}} {{mark}}',
  lead: '{{time}} eerder dan zij',
  cannotCatch: 'Niet in te halen vóór: {{place}}',
  end: 'Deze aanwijzingen stoppen',
  straightLine: '{{place}}, {{direction}}',
  directions: {
    ahead: 'voor je',
    right: 'rechts van je',
    behind: 'achter je',
    left: 'links van je',
    north: 'naar het noorden',
    east: 'naar het oosten',
    south: 'naar het zuiden',
    west: 'naar het westen',
  },
};
