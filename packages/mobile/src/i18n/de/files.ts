import type { German } from '../languages';

export const files: German['files'] = {
  import: 'Datei importieren',
  reading: 'Die Datei wird gelesen…',
  pickAnother: 'Andere Datei wählen',
  ridden: 'Gefahren: {{date}}, {{time}}',
  rideHint:
    'Als Fahrt zählt sie einmal, in der Woche, in der du gefahren bist, auch wenn dein Handy sie aufgezeichnet hat. Strecken mit Auto oder Zug zählen nicht.',
  planFull:
    'Dein Tarif hat keinen Platz für eine weitere Fahrt. Eine neue bleibt „Nicht gespeichert“ und zählt nicht für deine Ziele.',
  addAsRide: 'Als Fahrt hinzufügen',
  added: 'Fahrt hinzugefügt',
  duplicate: 'Diese Fahrt hattest du schon. Sie zählt einmal.',
  useAsRoute: 'Als Route verwenden',
  parts: {
    message: 'Diese Datei enthält mehrere getrennte Routen.',
    unnamed: 'Route {{number}}',
    all: 'Zu einer Route verbinden',
  },
  send: {
    title: 'An Radcomputer senden',
    detail: 'Garmin, Wahoo, Karoo und andere',
    hint: 'Wähle danach die App deines Radcomputers. Sie überträgt die Route beim nächsten Abgleich.',
    fit: {
      title: 'FIT-Strecke',
      detail: 'Mit Abbiegehinweisen und Stopps. Passt für die meisten Geräte',
    },
    tcx: {
      title: 'TCX-Strecke',
      detail: 'Mit Abbiegehinweisen und Stopps, für ältere Geräte',
    },
    gpx: { title: 'GPX-Track', detail: 'Nur Linie und Stopps, für jede App' },
  },
};
