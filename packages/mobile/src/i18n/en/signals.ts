export const signals = {
  button: 'Signal',
  title: 'Tell the group',
  sent: 'It shows to everyone on the ride.',
  unsent: 'Not sent yet. Still trying.',
  refused: 'Not sent. Nobody on the ride sees it.',
  takingBack: 'Not taken back yet. Still trying.',
  clear: 'Take it back',
  with: 'with {{names}}',
  withMany: 'with {{number}} others',
  lateHint: 'Let the leaders know',
  othersLate: 'Running late: {{names}}',
};
