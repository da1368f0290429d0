import type { German } from '../languages';

export const accountPage: German['accountPage'] = {
  title: 'Dein Softpedal-Konto löschen',
  inApp:
    'Öffne in der App unter „Start“ die Einstellungen und wähle „Mein Konto löschen“. Das gilt sofort und lässt sich nicht rückgängig machen. Für eine Kopie wähle vorher „Meine Daten exportieren“.',
  removedTitle: 'Was gelöscht wird',
  removed:
    'Dein Profil, deine E-Mail-Adresse, Passkeys, Einstellungen, Tracks, Solofahrten, nicht öffentlichen Routen, Schutzzonen, Notfallkontakte, Nachrichten, Beiträge, Fotos und Sprachnotizen.',
  keptTitle: 'Was bleibt',
  kept: 'Routen, die du veröffentlicht hast, und Fahrten, bei denen andere dabei sind, bleiben ihnen samt Route ohne deinen Namen erhalten. Ebenso deine Notizen zu Stopps. Eine Fahrt, die du angekündigt hast und bei der niemand dabei ist, wird abgesagt und nach 90 Tagen gelöscht. Ein Plus-Abo läuft weiter, bis du es in deinem App-Store kündigst.',
  noAppTitle: 'Du hast die App nicht mehr?',
  email: 'Die E-Mail-Adresse, mit der du dich anmeldest',
  sendCode: 'Code senden',
  code: 'Der sechsstellige Code, den wir an {{email}} geschickt haben',
  confirm: 'Mein Konto endgültig löschen',
  sosTitle: 'Dein SOS ist noch aktiv',
  sos: 'Noch ist nichts gelöscht. Wenn du dein Konto löschst, endet dein SOS ohne Entwarnung, und die Links deiner Kontakte funktionieren nicht mehr. Damit es aktiv bleibt, schließ diese Seite.',
  deleted: 'Für {{email}} gibt es kein Konto mehr.',
  problem: {
    email: 'Das ist keine E-Mail-Adresse.',
    code: 'Der Code ist falsch oder abgelaufen.',
    tooManyTries: 'Zu viele Versuche. Versuch es später wieder.',
    mail: 'Die E-Mail ließ sich nicht senden. Versuch es gleich noch einmal.',
  },
  help: 'Hilfe bekommst du unter',
};
