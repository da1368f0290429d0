import type { German } from '../languages';

export const signIn: German['signIn'] = {
  appName: 'Softpedal',
  tagline: 'Fahrt planen, Café finden, niemanden abhängen.',
  email: 'E-Mail',
  emailHint: 'Wir schicken dir einen Code. Ein Passwort gibt es nicht.',
  sendCode: 'Code senden',
  privacy: 'Datenschutzerklärung',
  terms:
    'Mit der Anmeldung sagst du zu, nichts Beleidigendes oder Rechtswidriges zu posten. Solche Inhalte werden entfernt.',
  expired:
    'Deine Anmeldung ist abgelaufen. Melde dich erneut an, dann geht nichts verloren.',
  otherAccount: {
    title: 'Mit einem anderen Konto anmelden?',
    message:
      'Auf diesem Handy warten noch Uploads für {{email}}. Sie gehen verloren, wenn sich ein anderes Konto anmeldet.',
    confirm: 'Weiter',
  },
  codeTitle: 'Schau in dein Postfach',
  codeSentTo:
    'Wir haben einen sechsstelligen Code an {{email}} geschickt. Er gilt zehn Minuten.',
  code: 'Code',
  invitation: 'Einladung',
  invitationHint:
    'Der Code oder Link einer Gruppe oder der Link zu einer Fahrt.',
  signedInAs: 'Angemeldet als {{email}}',
  notMe: 'Anderes Konto verwenden',
  signIn: 'Anmelden',
  sendAgain: 'Neuen Code senden',
  sentAgain: 'Ein neuer Code ist unterwegs.',
  profileTitle: 'Richte dein Profil ein',
  profileIntro: 'So erkennen dich die anderen.',
  displayName: 'Anzeigename',
  addPhoto: 'Foto hinzufügen',
  changePhoto: 'Foto ändern',
  units: 'Einheiten',
  km: 'Kilometer',
  mi: 'Meilen',
  continue: 'Weiter',
};
