import type { French } from '../languages';

export const links: French['links'] = {
  copy: 'Copier le lien',
  copied: 'Lien copié',
  withdraw: 'Retirer le lien',
  withdrawTitle: 'Retirer ce lien\u00a0?',
  isWithdrawn: 'Le lien ne fonctionne plus.',
  ride: {
    title: 'Lien de la sortie',
    intro:
      'Quiconque a le lien voit l’heure, le rendez-vous, les notes et le tracé du parcours, mais aucun participant. Une fois connecté, on peut répondre pour cette sortie, et aucune autre.',
    send: 'Partager le lien',
    message: '{{title}}, {{when}}\u00a0: {{url}}',
    withdrawn:
      'Il ne fonctionnera plus pour personne. Les invités venus par ce lien restent dans la sortie.',
  },
  followMe: {
    offer: 'Laisser quelqu’un me suivre',
    detail: 'Un lien en direct, jusqu’à la fin de votre sortie',
    title: 'Lien de suivi',
    intro:
      'Quiconque a le lien voit votre nom, votre position hors de vos zones protégées et, sur un parcours, votre heure de retour prévue. Aucun compte n’est nécessaire. Il prend fin quand vous terminez.',
    send: 'Partager le lien',
    message: 'Je suis à vélo. Voici où j’en suis\u00a0: {{url}}',
    withdrawn: 'Plus personne ne pourra vous suivre avec ce lien.',
  },
  calendar: {
    title: 'Calendrier',
    detail: 'Vos sorties, toujours à jour',
    intro:
      'Votre calendrier suit les reports et les annulations, parfois après quelques heures. Gardez le lien pour vous\u00a0: il montre quand et où vous roulez.',
    send: 'Ajouter au calendrier',
    noApp:
      'Aucune application n’a ouvert le lien. Copiez-le et ajoutez-le par URL sur le site de votre calendrier.',
    withdrawn: 'Les calendriers qui l’utilisent ne seront plus mis à jour.',
  },
  guest: {
    title: 'Invitation à une sortie',
    note: 'Les participants verront votre nom et votre photo.',
    open: 'Voir la sortie et répondre',
    deadTitle: 'Ce lien ne fonctionne pas',
    dead: 'Il est peut-être tronqué ou retiré. Demandez-en un nouveau à la personne qui vous l’a envoyé.',
  },
};
