import type { German } from '../languages';

export const ridePage: German['ridePage'] = {
  route: '{{distance}} · {{climb}} Anstieg',
  paceGroups: '{{groups}} Tempogruppen',
  meetAt: 'Treffpunkt',
  places_one: 'Noch {{count, number}} Platz',
  places_other: 'Noch {{count, number}} Plätze',
  full: 'Voll, mit Warteliste',
  cancelled: 'Abgesagt',
  cancelledTitle: 'Abgesagt: {{title}}',
  isCancelled: 'Diese Fahrt ist abgesagt.',
  changed: 'Der Plan hat sich geändert: {{reason}}',
  isOver: 'Diese Fahrt ist vorbei.',
  answer: 'In Softpedal antworten',
  noApp:
    'Installiere Softpedal auf deinem Handy und öffne dann diesen Link noch einmal. Du brauchst nur eine E-Mail-Adresse.',
};
