import type { German } from '../languages';

export const detours: German['detours'] = {
  title: 'Bring mich hin',
  places: {
    route: 'Die Route',
    group: 'Die Gruppe',
    stop: 'Der nächste Stopp',
    finish: 'Das Ziel',
  },
  nowhere: 'Diese Fahrt hat keine Route, und niemand sonst ist auf der Karte.',
  aRider: 'Jemand aus der Gruppe',
  planning: 'Weg wird gesucht…',
  unknown: 'Ihre oder deine Position ist unbekannt.',
  shortWay: '{{distance}} auf dem kurzen Weg',
  noWay: 'Kein Weg gefunden: nur die Richtung',
  offline: 'Ohne Empfang nur die Richtung',
  meetAt: 'Treffen bei {{unit}} {{mark}}',
  lead: '{{time}} vor ihnen',
  cannotCatch: 'Nicht einzuholen bis: {{place}}',
  end: 'Diese Führung beenden',
  straightLine: '{{place}}, {{direction}}',
  directions: {
    ahead: 'vor dir',
    right: 'rechts von dir',
    behind: 'hinter dir',
    left: 'links von dir',
    north: 'nördlich',
    east: 'östlich',
    south: 'südlich',
    west: 'westlich',
  },
};
