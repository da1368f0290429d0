import type { Dutch } from '../languages';

export const ridePage: Dutch['ridePage'] = {
  route: '{{distance}} · {{climb}} klimmen',
  paceGroups: '{{groups}} tempogroepen',
  meetAt: 'Verzamelpunt',
  places_one: 'Nog {{count, number}} plek',
  places_other: 'Nog {{count, number}} plekken',
  full: 'Vol, met wachtlijst',
  cancelled: 'Afgelast',
  cancelledTitle: 'Afgelast: {{title}}',
  isCancelled: 'Deze rit is afgelast.',
  changed: 'Het plan is gewijzigd: {{reason}}',
  isOver: 'Deze rit is voorbij.',
  answer: 'Antwoorden in Softpedal',
  noApp:
    'Installeer Softpedal op je telefoon en open deze link daarna opnieuw. Je hebt alleen een e-mailadres nodig.',
};
