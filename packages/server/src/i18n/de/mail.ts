import type { German } from '../languages';

export const mail: German['mail'] = {
  codeSubject: '{{code}} ist dein Softpedal-Code',
  codeFor: {
    signIn: 'Gib diesen Code in Softpedal ein, um dich anzumelden:',
    deletion:
      'Gib diesen Code auf der Webseite ein, um dein Softpedal-Konto endgültig zu löschen:',
  },
  codeTerms:
    'Er gilt einmal und zehn Minuten lang. Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.',
  news: {
    cancelled: 'Abgesagt: „{{title}}“',
    changed: 'Geändert: „{{title}}“',
    placeGiven: 'Du hast einen Platz: „{{title}}“',
    footer:
      'Das kommt per E-Mail, weil Softpedal auf deinem Handy es noch nicht abgeholt hat. Öffne die App, um die Fahrt zu sehen und zu antworten.\n\nSolche E-Mails abbestellen:\n{{url}}',
  },
  stopPage: {
    askTitle: 'E-Mails zu Fahrten abbestellen?',
    ask: 'Softpedal schreibt dir, wenn eine Fahrt abgesagt oder verlegt wird oder ein Platz frei wird und dein Handy die Nachricht nicht abgeholt hat. Ohne diese E-Mails erfährst du es vielleicht erst, wenn du die App wieder öffnest.',
    confirm: 'E-Mails abbestellen',
    stoppedTitle: 'Diese E-Mails sind abbestellt',
    stopped:
      'Um sie wieder zu bekommen, öffne in der App die Einstellungen und dann „Mitteilungen“.',
  },
};
