import type { German } from '../languages';

export const common: German['common'] = {
  add: 'Hinzufügen',
  back: 'Zurück',
  backToTop: 'Nach oben',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  loading: 'Lädt',
  map: 'Karte',
  mapCredit: 'Routen und Orte © OpenStreetMap-Mitwirkende',
  more: 'Mehr',
  myLocation: 'Mein Standort',
  noLocation: 'Deine Position ist unbekannt.',
  offline: 'Du bist offline',
  savingLocally: 'Offline – wird lokal gespeichert',
  openSettings: 'Einstellungen',
  remove: 'Entfernen',
  retry: 'Wiederholen',
  save: 'Speichern',
  discard: {
    title: 'Deine Änderungen verwerfen?',
    message: 'Sie sind nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  tabs: {
    home: 'Start',
    rides: 'Fahrten',
    routes: 'Routen',
    coffee: 'Kaffee',
    groups: 'Gruppen',
    chat: 'Chat',
  },
};

export const units: German['units'] = {
  km: 'km',
  mi: 'mi',
  m: 'm',
  ft: 'ft',
  kmPerHour: 'km/h',
  miPerHour: 'mph',
  megabytes: 'MB',
  gigabytes: 'GB',
  minutes: '{{minutes}}\u00a0min',
  hoursAndMinutes: '{{hours}}\u00a0h\u00a0{{minutes}}',
};

export const validation: German['validation'] = {
  badCharacter: 'Ein Zeichen darin lässt sich nicht speichern.',
  bandBackwards: 'Das Höchsttempo muss über dem Mindesttempo liegen.',
  bandNameTaken: 'Eine andere Stufe heißt schon so.',
  bandsOverlap: 'Diese Stufe überschneidet sich mit einer anderen.',
  emptyPost: 'Füge ein Foto oder ein paar Worte hinzu.',
  code: 'Gib die sechs Ziffern aus der E-Mail ein.',
  email: 'Gib eine E-Mail-Adresse ein, etwa name@example.org.',
  invalid: 'Prüfe das und versuch es noch einmal.',
  inviteCode:
    'Gib die zehn Buchstaben und Ziffern einer Einladung oder ihren Link ein.',
  number: 'Gib eine Zahl ein, etwa 120 oder 62,5.',
  phone: 'Gib eine Telefonnummer mit 7 bis 15 Ziffern ein.',
  required: 'Füll dieses Feld aus.',
  tooLarge: 'Diese Zahl ist zu hoch.',
  tooLong: 'Das ist zu lang.',
  tooSmall: 'Diese Zahl ist zu niedrig.',
};
