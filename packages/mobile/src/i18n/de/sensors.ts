import type { German } from '../languages';

export const sensors: German['sensors'] = {
  title: 'Sensoren',
  kinds: { radar: 'Radar', power: 'Powermeter' },
  radar: {
    clear: 'Radar: frei',
    lost: 'Radar getrennt',
    lostWarning:
      'Bis es wieder verbunden ist, warnt es dich nicht vor Fahrzeugen.',
    vehicles_one: 'Fahrzeug in {{distance}}',
    vehicles_other: '{{count}} Fahrzeuge, erstes in {{distance}}',
  },
  watts: '{{watts}}\u00a0W',
  noPower: 'Kein Leistungswert',
  cadence: '{{rpm}}\u00a0U/min',
  battery: 'Akku {{percent}}\u00a0%',
  batteryLow: 'Akku schwach: {{percent}}\u00a0%',
  connected: 'Verbunden',
  notConnected: 'Nicht verbunden',
  onThisPhone: 'Auf diesem Handy',
  pairedHint:
    'Sie verbinden sich von selbst, wenn du eine Fahrt startest. Das Handy piept bei jedem Fahrzeug, das von hinten kommt, und meldet mit einem fallenden Ton, wenn das Radar ausfällt.',
  elsewhere: 'In deinem Konto',
  pairAgain:
    'Zuletzt benutzt am {{date}}. Kopple den Sensor, um ihn mit diesem Handy zu nutzen.',
  empty: {
    title: 'Noch keine Sensoren',
    message:
      'Kopple ein Garmin-Varia-Radar oder einen Bluetooth-Powermeter, um unterwegs Verkehr und Watt zu sehen.',
  },
  add: 'Sensor koppeln',
  forget: {
    label: '{{name}} entkoppeln',
    title: '{{name}} entkoppeln?',
    message: 'Du kannst den Sensor jederzeit wieder koppeln.',
    confirm: 'Entkoppeln',
  },
  scan: {
    hint: 'Schalte das Radar ein oder dreh die Kurbel, um den Powermeter zu wecken.',
    off: 'Bluetooth ist aus. Schalte es ein, um Sensoren zu finden.',
    refused: 'Softpedal darf Bluetooth nicht verwenden.',
    unnamed: 'Sensor ohne Namen',
    pairing: 'Koppeln…',
    unreachable:
      'Der Sensor antwortet nicht. Halte ihn näher heran und schließe andere Apps, die ihn nutzen.',
    unsupported: 'Das ist weder ein Radar noch ein Powermeter.',
  },
};
