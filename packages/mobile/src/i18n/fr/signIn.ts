import type { French } from '../languages';

export const signIn: French['signIn'] = {
  appName: 'Softpedal',
  tagline: 'Planifiez la sortie, trouvez le café, ne lâchez personne.',
  email: 'E-mail',
  emailHint: 'Nous vous envoyons un code. Il n’y a pas de mot de passe.',
  sendCode: 'Envoyer le code',
  privacy: 'Politique de confidentialité',
  terms:
    'En vous connectant, vous vous engagez à ne rien publier d’injurieux ou d’illégal. Ces contenus sont retirés.',
  expired: 'Votre session a expiré. Reconnectez-vous et rien ne sera perdu.',
  otherAccount: {
    title: 'Se connecter à un autre compte\u00a0?',
    message:
      'Ce téléphone contient encore des envois pour {{email}}. Ils seront perdus si un autre compte se connecte.',
    confirm: 'Continuer',
  },
  codeTitle: 'Consultez vos e-mails',
  codeSentTo:
    'Nous avons envoyé un code à six chiffres à {{email}}. Il est valable dix minutes.',
  code: 'Code',
  invitation: 'Invitation',
  invitationHint: 'Le code ou le lien d’un groupe, ou le lien d’une sortie.',
  signedInAs: 'Compte\u00a0: {{email}}',
  notMe: 'Utiliser un autre compte',
  signIn: 'Se connecter',
  sendAgain: 'Envoyer un nouveau code',
  sentAgain: 'Un nouveau code est en route.',
  profileTitle: 'Créez votre profil',
  profileIntro: 'C’est ainsi que les autres cyclistes vous reconnaîtront.',
  displayName: 'Nom affiché',
  addPhoto: 'Ajouter une photo',
  changePhoto: 'Changer de photo',
  units: 'Unités',
  km: 'Kilomètres',
  mi: 'Miles',
  continue: 'Continuer',
};
