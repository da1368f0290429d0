import type { German } from '../languages';

export const signals: German['signals'] = {
  button: 'Melden',
  title: 'Der Gruppe sagen',
  sent: 'Für alle auf der Fahrt sichtbar.',
  unsent: 'Noch nicht gesendet. Wird weiter versucht.',
  refused: 'Nicht gesendet. Niemand auf der Fahrt sieht es.',
  takingBack: 'Noch nicht zurückgenommen. Wird weiter versucht.',
  clear: 'Zurücknehmen',
  with: 'mit {{names}}',
  withMany: 'mit {{number}} anderen',
  lateHint: 'Gib der Leitung Bescheid',
  othersLate: 'Kommt später: {{names}}',
};
