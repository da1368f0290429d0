import type { French } from '../languages';

export const accountPage: French['accountPage'] = {
  title: 'Supprimer votre compte Softpedal',
  inApp:
    'Dans l’application, ouvrez Réglages depuis l’accueil et choisissez «\u00a0Supprimer mon compte\u00a0». C’est immédiat et irréversible. Pour garder une copie, choisissez d’abord «\u00a0Exporter mes données\u00a0».',
  removedTitle: 'Ce qui est supprimé',
  removed:
    'Votre profil, votre adresse e-mail, vos clés d’accès, réglages, traces, sorties en solo, parcours non publics, zones protégées, contacts d’urgence, messages, publications, photos et notes vocales.',
  keptTitle: 'Ce qui reste',
  kept: 'Les parcours que vous avez publiés, et les sorties que d’autres ont rejointes avec leur parcours, restent à leur disposition sans votre nom. Vos notes sur les haltes aussi. Une sortie que vous avez annoncée et que personne n’a rejointe est annulée, puis effacée après 90 jours. Un abonnement Plus continue jusqu’à sa résiliation dans votre boutique d’applications.',
  noAppTitle: 'Vous n’avez plus l’application\u00a0?',
  email: 'L’adresse e-mail avec laquelle vous vous connectez',
  sendCode: 'M’envoyer un code',
  code: 'Le code à six chiffres envoyé à {{email}}',
  confirm: 'Supprimer définitivement mon compte',
  sosTitle: 'Votre SOS est toujours actif',
  sos: 'Rien n’est encore supprimé. Supprimer votre compte met fin à votre SOS sans dire à personne que vous allez bien, et les liens de vos contacts cessent de fonctionner. Pour le garder actif, fermez cette page.',
  deleted: 'Il n’y a plus de compte pour {{email}}.',
  problem: {
    email: 'Ce n’est pas une adresse e-mail.',
    code: 'Ce code est incorrect ou a expiré.',
    tooManyTries: 'Trop de tentatives. Réessayez plus tard.',
    mail: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
  },
  help: 'Pour obtenir de l’aide, écrivez à',
};
