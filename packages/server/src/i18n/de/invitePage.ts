import type { German } from '../languages';

export const invitePage: German['invitePage'] = {
  title: 'Komm zu {{name}}',
  members_one: '{{count, number}} Mitglied',
  members_other: '{{count, number}} Mitglieder',
  open: 'In Softpedal öffnen',
  noAppTitle: 'Noch keine App?',
  noApp:
    'Installiere Softpedal auf deinem Handy und melde dich an. Öffne dann diesen Link noch einmal oder gib unter „Gruppen“ diesen Code ein:',
  expires: 'Diese Einladung gilt bis zum {{date, datetime}}.',
  expiredTitle: 'Diese Einladung ist abgelaufen',
  expired:
    'Eine Einladung gilt 14 Tage. Bitte einen Admin der Gruppe um einen neuen Link.',
  unknownTitle: 'Diese Einladung funktioniert nicht',
  unknown:
    'Vielleicht ist der Link unvollständig, oder ein Admin hat ihn ersetzt. Bitte die Person, die dich eingeladen hat, um einen neuen.',
};
