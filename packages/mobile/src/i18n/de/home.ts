import type { German } from '../languages';

export const home: German['home'] = {
  greeting: 'Hi, {{name}}',
  settings: 'Einstellungen',
  profile: 'Profil',
  requestsWait: 'Follower-Anfragen warten',
  thisWeek: 'Diese Woche',
  goalReached: 'Diese Woche · Ziel erreicht',
  weekOf: 'Woche vom {{monday}}',
  ofGoal: 'von {{goal}}',
  dayDistance: '{{day}}: {{distance}}',
  cardHint: 'Zeigt frühere Wochen und legt dein Ziel fest',
  upcoming: 'Nächste Fahrten',
  seeAll: 'Alle',
  nothingPlanned: 'Nichts geplant',
  planRide: {
    title: 'Plane deine nächste Fahrt',
    detail: 'Zeit und Ort wählen, dann Freunde einladen',
  },
  findGroup: {
    title: 'Fahr mit einer Gruppe',
    detail: 'Die Fahrten deiner Gruppen erscheinen hier',
  },
  findRoute: {
    title: 'Finde eine Route',
    detail: 'Plane selbst oder sieh, wo andere fahren',
  },
  progress: 'Fortschritt',
  rides_one: 'Fahrt',
  rides_other: 'Fahrten',
  moving: 'Fahrzeit',
  climb: 'Anstieg',
  goal: {
    title: 'Wochenziel',
    set: 'Wochenziel festlegen',
    km: 'Kilometer pro Woche',
    mi: 'Meilen pro Woche',
    hint: 'Die Woche beginnt am Montag. Gib 0 ein, wenn du kein Ziel willst.',
  },
  pastWeeks: 'Frühere Wochen',
  noPastWeeks:
    'Jede Woche, in der du fährst, kommt am Montag danach hier dazu.',
  restWeek: 'Keine Fahrten',
  weekTotals_one: '{{count}} Fahrt · {{time}} · {{climb}}',
  weekTotals_other: '{{count}} Fahrten · {{time}} · {{climb}}',
  shareOfBestWeek: 'Anteil an deiner längsten Woche',
};
