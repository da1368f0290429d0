export const rides = {
  when: '{{day}}, {{time}}',
  whenThere: '{{day}}, {{time}} local time',
  going_one: '{{count}} going',
  going_other: '{{count}} going',
  riders_one: '{{count}} rider',
  riders_other: '{{count}} riders',
  standings: {
    cancelled: 'Cancelled',
    notSaved: 'Not saved',
    underWay: 'Under way',
    going: 'Going',
    invited: 'Invited',
    declined: "Can't go",
  },
};
