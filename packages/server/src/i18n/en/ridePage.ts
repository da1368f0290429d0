export const ridePage = {
  route: '{{distance}} · {{climb}} of climb',
  paceGroups: '{{groups}} pace groups',
  meetAt: 'Meeting point',
  places_one: '{{count, number}} place left',
  places_other: '{{count, number}} places left',
  full: 'Full, with a waiting list',
  cancelled: 'Cancelled',
  cancelledTitle: 'Cancelled: {{title}}',
  isCancelled: 'This ride is cancelled.',
  changed: 'The plan has changed: {{reason}}',
  isOver: 'This ride is over.',
  answer: 'Answer in Softpedal',
  noApp:
    'Install Softpedal on your phone, then open this link again. All you need is an e-mail address.',
};
