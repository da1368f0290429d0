import type { German } from '../languages';

export const tracks: German['tracks'] = {
  times: '{{from}} bis {{to}}',
  averageSpeed: 'Ø {{unit}}',
  power: 'Leistung',
  climb: '{{height}} Anstieg',
  carried: {
    vehicle: '{{distance}} mit Auto oder Zug',
    hop: '{{distance}} ohne GPS',
    leftOut: 'Nicht gezählt · ab {{time}}',
    counted: 'Gezählt · ab {{time}}',
    count: 'Doch mitzählen',
  },
  trim: {
    title: 'Track kürzen',
    open: 'Kürzen',
    fromT: 'Anfang',
    toT: 'Ende',
    keeps: '{{distance}} behalten',
    keepsNothing: 'Es bliebe nichts übrig',
    canUndo: 'Du kannst das jederzeit zurücknehmen.',
    done: 'Gekürzt',
    undo: 'Rückgängig',
  },
  makeRoute: 'Als Route verwenden',
  delete: {
    ride: {
      label: 'Fahrt löschen',
      question: 'Diese Fahrt löschen?',
      warning:
        'Ihr Track, ihre Fotos und Sprachnotizen werden endgültig gelöscht, ebenso deine Beiträge dazu.',
    },
    track: {
      label: 'Meinen Track löschen',
      question: 'Deinen Track löschen?',
      warning:
        'Er wird endgültig gelöscht, auch aus deinen Zielen und Beiträgen. Die Fahrt und deine Fotos bleiben.',
    },
  },
  companions: {
    with: 'Mit {{name}}',
    withMore_one: 'Mit {{name}} und {{count}} weiteren Person',
    withMore_other: 'Mit {{name}} und {{count}} weiteren',
    allFinished: 'Alle sind fertig',
    unfinished_one: '{{count}} ist noch nicht fertig',
    unfinished_other: '{{count}} sind noch nicht fertig',
  },
  album: {
    title: 'Fotos von allen',
    photoBy: 'Foto von {{name}}',
    privatePhoto: 'Foto, das hier nicht geteilt ist',
    unshared_one: '{{count}} davon hast du hier nicht geteilt.',
    unshared_other: '{{count}} davon hast du hier nicht geteilt.',
    share: 'Mit Mitfahrern teilen',
    takeOut: 'Nicht mehr teilen',
  },
  rider: {
    groups: 'Gemeinsame Gruppen',
    noGroups: 'Keine gemeinsamen Gruppen',
    rides: 'Geteilte Fahrten',
    noRides:
      'Fahrten, die diese Person in deinen Gruppen teilt, erscheinen hier.',
    earlier: 'Frühere Fahrten zeigen',
  },
};
