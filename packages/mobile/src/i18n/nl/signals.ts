import type { Dutch } from '../languages';

export const signals: Dutch['signals'] = {
  button: 'Melden',
  title: 'Zeg het de groep',
  sent: 'Iedereen op de rit kan dit zien.',
  unsent: 'Nog niet verstuurd. We blijven het proberen.',
  refused: 'Niet verstuurd. Niemand op de rit ziet het.',
  takingBack: 'Nog niet ingetrokken. We blijven het proberen.',
  clear: 'Intrekken',
  with: 'met {{names}}',
  withMany: 'met {{number}} anderen',
  lateHint: 'Laat het de leiders weten',
  othersLate: 'Komt later: {{names}}',
};
