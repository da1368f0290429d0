import type { German } from '../languages';

export const loops: German['loops'] = {
  title: 'Runde finden',
  name: '{{heading}} über {{via}}',
  directions: {
    north: 'Nach Norden',
    northEast: 'Nach Nordosten',
    east: 'Nach Osten',
    southEast: 'Nach Südosten',
    south: 'Nach Süden',
    southWest: 'Nach Südwesten',
    west: 'Nach Westen',
    northWest: 'Nach Nordwesten',
  },
  hills: { flat: 'Flach', rolling: 'Wellig', hilly: 'Bergig' },
  ask: {
    length: 'Wie weit?',
    hills: 'Wie bergig?',
    start: 'Wann geht es los?',
  },
  withStop: 'Café-Stopp',
  withoutStop: 'Ohne Stopp',
  open: 'bei Ankunft geöffnet',
  hoursUnknown: 'Zeiten unbekannt',
  noCafe: 'Kein Café-Stopp für diese Runde gefunden',
  others: 'Andere',
  use: 'Runde nehmen',
  saveAndPlan: 'Speichern und Fahrt planen',
  askStart: 'Wo startest du? Tippe auf die Karte oder suche einen Ort.',
  offMap:
    'Dort liegt keine Straße unserer Karte. Sie umfasst {{area}}: Tippe darauf oder suche einen Ort.',
  noneTitle: 'Von hier gibt es keine Runde',
  noneMessage:
    'Wir haben keinen Rundweg gefunden. Versuche einen anderen Start.',
  nearest: 'Keine Runde von {{distance}} gefunden. Das hier kommt am nächsten.',
};
