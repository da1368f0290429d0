import type { French } from '../languages';

export const errorPage: French['errorPage'] = {
  unknownTitle: 'Ce lien ne fonctionne pas',
  unknown:
    'Il est peut-être tronqué, ou il a été retiré. Vérifiez que vous avez ouvert le lien entier, ou demandez-en un nouveau.',
  unavailableTitle: 'Cette page est indisponible pour le moment',
  unavailable: 'Le serveur rencontre un problème. Réessayez dans un instant.',
};
