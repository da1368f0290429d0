import type { Dutch } from '../languages';

export const signIn: Dutch['signIn'] = {
  appName: 'Softpedal',
  tagline: 'Plan de rit, vind de koffie. Samen uit, samen thuis.',
  email: 'E-mail',
  emailHint: 'We sturen je een code. Er is geen wachtwoord.',
  sendCode: 'Code versturen',
  privacy: 'Privacybeleid',
  terms:
    'Door in te loggen beloof je niets beledigends of onwettigs te plaatsen. Zulke inhoud wordt verwijderd.',
  expired: 'Je sessie is verlopen. Log opnieuw in, dan gaat er niets verloren.',
  otherAccount: {
    title: 'Inloggen met een ander account?',
    message:
      'Op deze telefoon staan nog uploads van {{email}}. Die gaan verloren als een ander account inlogt.',
    confirm: 'Doorgaan',
  },
  codeTitle: 'Kijk in je e-mail',
  codeSentTo:
    'We hebben een code van zes cijfers naar {{email}} gestuurd. Die is tien minuten geldig.',
  code: 'Code',
  invitation: 'Uitnodiging',
  invitationHint: 'De code of link van een groep, of de link naar een rit.',
  signedInAs: 'Ingelogd als {{email}}',
  notMe: 'Ander account gebruiken',
  signIn: 'Inloggen',
  sendAgain: 'Nieuwe code sturen',
  sentAgain: 'Er is een nieuwe code onderweg.',
  profileTitle: 'Stel je profiel in',
  profileIntro: 'Zo herkennen andere fietsers je.',
  displayName: 'Weergavenaam',
  addPhoto: 'Foto toevoegen',
  changePhoto: 'Foto wijzigen',
  units: 'Eenheden',
  km: 'Kilometers',
  mi: 'Mijlen',
  continue: 'Doorgaan',
};
