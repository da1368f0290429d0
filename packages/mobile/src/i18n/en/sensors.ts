export const sensors = {
  title: 'Sensors',
  kinds: { radar: 'Rear radar', power: 'Power meter' },
  radar: {
    clear: 'Radar clear',
    lost: 'Radar lost',
    lostWarning: 'You get no warning of vehicles until it is back.',
    vehicles_one: 'Vehicle at {{distance}}',
    vehicles_other: '{{count}} vehicles, nearest {{distance}}',
  },
  watts: '{{watts}}\u00a0W',
  noPower: 'No power reading',
  cadence: '{{rpm}}\u00a0rpm',
  battery: 'Battery {{percent}}%',
  batteryLow: 'Battery low: {{percent}}%',
  connected: 'Connected',
  notConnected: 'Not connected',
  onThisPhone: 'On this phone',
  pairedHint:
    'They connect by themselves when you start a ride. The phone beeps for each vehicle that comes up behind you, and plays a falling tone if the radar is lost.',
  elsewhere: 'On your account',
  pairAgain: 'Last used {{date}}. Pair it to use it with this phone.',
  empty: {
    title: 'No sensors yet',
    message:
      'Pair a Garmin Varia radar or a Bluetooth power meter to see traffic and watts on the ride.',
  },
  add: 'Pair a sensor',
  forget: {
    label: 'Forget {{name}}',
    title: 'Forget {{name}}?',
    message: 'You can pair it again at any time.',
    confirm: 'Forget',
  },
  scan: {
    hint: 'Switch the radar on, or turn the cranks to wake the power meter.',
    off: 'Bluetooth is off. Switch it on to find sensors.',
    refused: 'Softpedal is not allowed to use Bluetooth.',
    unnamed: 'Unnamed sensor',
    pairing: 'Pairing…',
    unreachable:
      'It did not answer. Bring it closer, and close other apps that use it.',
    unsupported: 'This is neither a rear radar nor a power meter.',
  },
};
