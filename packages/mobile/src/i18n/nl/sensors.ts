import type { Dutch } from '../languages';

export const sensors: Dutch['sensors'] = {
  title: 'Sensoren',
  kinds: { radar: 'Radar', power: 'Vermogensmeter' },
  radar: {
    clear: 'Radar: vrij',
    lost: 'Radar weggevallen',
    lostWarning:
      'Tot hij terug is, krijg je geen waarschuwing voor voertuigen.',
    vehicles_one: 'Voertuig op {{distance}}',
    vehicles_other: '{{count}} voertuigen, eerste op {{distance}}',
  },
  watts: '{{watts}}\u00a0W',
  noPower: 'Geen vermogen gemeten',
  cadence: '{{rpm}}\u00a0rpm',
  battery: 'Batterij {{percent}}%',
  batteryLow: 'Batterij bijna leeg: {{percent}}%',
  connected: 'Verbonden',
  notConnected: 'Niet verbonden',
  onThisPhone: 'Op deze telefoon',
  pairedHint:
    'Ze verbinden vanzelf als je een rit start. De telefoon piept bij elk voertuig dat van achteren nadert en laat een dalende toon horen als de radar wegvalt.',
  elsewhere: 'In je account',
  pairAgain:
    'Laatst gebruikt op {{date}}. Koppel hem om hem met deze telefoon te gebruiken.',
  empty: {
    title: 'Nog geen sensoren',
    message:
      'Koppel een Garmin Varia-radar of een Bluetooth-vermogensmeter om onderweg verkeer en wattage te zien.',
  },
  add: 'Sensor koppelen',
  forget: {
    label: '{{name}} ontkoppelen',
    title: '{{name}} ontkoppelen?',
    message: 'Je kunt hem altijd opnieuw koppelen.',
    confirm: 'Ontkoppelen',
  },
  scan: {
    hint: 'Zet de radar aan, of draai de cranks rond om de vermogensmeter te wekken.',
    off: 'Bluetooth staat uit. Zet het aan om sensoren te vinden.',
    refused: 'Softpedal mag Bluetooth niet gebruiken.',
    unnamed: 'Naamloze sensor',
    pairing: 'Koppelen…',
    unreachable:
      'De sensor reageert niet. Hou hem dichterbij en sluit andere apps die hem gebruiken.',
    unsupported: 'Dit is geen radar en geen vermogensmeter.',
  },
};
