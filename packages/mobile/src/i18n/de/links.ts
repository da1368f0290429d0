import type { German } from '../languages';

export const links: German['links'] = {
  copy: 'Link kopieren',
  copied: 'Link kopiert',
  withdraw: 'Link zurückziehen',
  withdrawTitle: 'Diesen Link zurückziehen?',
  isWithdrawn: 'Der Link funktioniert nicht mehr.',
  ride: {
    title: 'Link zur Fahrt',
    intro:
      'Wer den Link hat, sieht Zeit, Treffpunkt, Hinweise und den Umriss der Route, aber keine Personen. Nach der Anmeldung kann man für diese Fahrt antworten, und für keine andere.',
    send: 'Link teilen',
    message: '{{title}}, {{when}}: {{url}}',
    withdrawn:
      'Er funktioniert dann für niemanden mehr. Gäste, die darüber kamen, bleiben dabei.',
  },
  followMe: {
    offer: 'Live-Standort teilen',
    detail: 'Ein Link, der mit deiner Fahrt endet',
    title: 'Live-Link',
    intro:
      'Wer den Link hat, sieht deinen Namen, deinen Standort außerhalb deiner Schutzzonen und auf einer Route, wann du etwa zurück bist. Ein Konto ist nicht nötig. Er endet, wenn du die Fahrt beendest.',
    send: 'Link teilen',
    message:
      'Ich bin mit dem Rad unterwegs. Hier siehst du, wo ich bin: {{url}}',
    withdrawn: 'Damit kann dich dann niemand mehr sehen.',
  },
  calendar: {
    title: 'Kalender',
    detail: 'Deine Fahrten, immer aktuell',
    intro:
      'Dein Kalender übernimmt Verschiebungen und Absagen, manchmal erst nach Stunden. Behalte den Link für dich: Er zeigt, wann und wo du fährst.',
    send: 'Zum Kalender hinzufügen',
    noApp:
      'Keine App hat den Link angenommen. Kopiere ihn und füge ihn auf der Website deines Kalenders per URL hinzu.',
    withdrawn: 'Kalender, die ihn nutzen, werden nicht mehr aktualisiert.',
  },
  guest: {
    title: 'Einladung zur Fahrt',
    note: 'Wer mitfährt, sieht dann deinen Namen und dein Foto.',
    open: 'Ansehen und antworten',
    deadTitle: 'Dieser Link funktioniert nicht',
    dead: 'Vielleicht ist er unvollständig oder zurückgezogen. Bitte die Person, die ihn geschickt hat, um einen neuen.',
  },
};
