import type { French } from '../languages';

export const account: French['account'] = {
  settings: {
    title: 'Réglages',
    display: 'Affichage',
    safety: 'Sécurité et vie privée',
    phone: 'Ce téléphone',
    account: 'Compte',
    help: 'Aide',
    zones: 'Zones protégées',
    zoneCount_zero: 'Masquez votre position près du domicile ou du travail',
    zoneCount_one: '{{count}} zone',
    zoneCount_many: '{{count}} de zones',
    zoneCount_other: '{{count}} zones',
    contacts: 'Contacts d’urgence',
    contactCount_zero: 'Qui prévenir en cas de SOS',
    contactCount_one: '{{count}} contact',
    contactCount_many: '{{count}} de contacts',
    contactCount_other: '{{count}} contacts',
    sensorCount_zero: 'Radar arrière et capteur de puissance',
    sensorCount_one: '{{count}} capteur associé',
    sensorCount_many: '{{count}} de capteurs associés',
    sensorCount_other: '{{count}} capteurs associés',
    uploads: 'Envois',
    uploadsWhileRiding:
      'Le reste de votre sortie partira quand vous la terminerez',
    uploadCount_zero: 'Tout est envoyé',
    uploadCount_one: '{{count}} en attente',
    uploadCount_many: '{{count}} en attente',
    uploadCount_other: '{{count}} en attente',
  },
  profile: {
    title: 'Modifier le profil',
    removePhoto: 'Retirer la photo',
    signedInAs:
      'Vous vous connectez avec {{email}}. Les autres cyclistes ne voient jamais cette adresse.',
  },
  language: 'Langue',
  style: {
    title: 'Apparence',
    system: 'Comme le téléphone',
    light: 'Claire',
    dark: 'Sombre',
  },
  sharing: {
    title: 'Partage en direct',
    intro:
      'Sauf si vous envoyez un SOS ou un lien de suivi, seuls les cyclistes de la même sortie vous voient. Dans une zone protégée, personne ne vous voit.',
    everyone: {
      name: 'Tous les participants',
      meaning:
        'Ils voient votre position et votre vitesse. Vos abonnés voient ce que vous leur avez accordé.',
    },
    group: {
      name: 'Mes groupes',
      meaning:
        'Les membres de vos groupes voient votre position et votre vitesse. Vos abonnés voient ce que vous leur avez accordé.',
    },
    followers: {
      name: 'Abonnés uniquement',
      meaning:
        'Chacun voit ce que vous lui avez accordé. Les autres voient «\u00a0Sans partage\u00a0».',
    },
    none: {
      name: 'Personne',
      meaning:
        'Tout le monde voit «\u00a0Sans partage\u00a0», sauf si vous envoyez un SOS.',
    },
  },
  alerts: {
    title: 'Notifications',
    off: 'Désactivées sur ce téléphone',
    offNotice:
      'Les notifications sont désactivées sur ce téléphone\u00a0: aucune ne s’affichera, pas même un SOS.',
    turnOn: 'Activer',
    sosAlways:
      'Les alertes SOS ne peuvent pas être désactivées. Pour mettre une discussion en sourdine, ouvrez-la.',
    rideReminders: {
      name: 'Rappels de sortie',
      meaning: 'Avant une sortie à laquelle vous participez',
    },
    rideChanges: {
      name: 'Sorties modifiées',
      meaning: 'Changement d’heure, de lieu ou de parcours, ou annulation',
    },
    rideMail: {
      name: 'E-mail de secours',
      meaning:
        'Si l’appli manque une annulation, un changement ou une place libérée',
    },
    invitations: {
      name: 'Invitations',
      meaning: 'Quand on vous invite à une sortie',
    },
    followRequests: {
      name: 'Demandes de suivi',
      meaning: 'Quand quelqu’un demande à vous suivre',
    },
    messages: {
      name: 'Messages',
      meaning: 'Discussions privées, de groupe et de sortie',
    },
    crewStarting: {
      name: 'Départ du groupe',
      meaning: 'Quand votre groupe commence à rouler',
    },
    offTheBack: {
      name: 'Cycliste décroché',
      meaning: 'Quand quelqu’un se retrouve loin derrière le groupe',
    },
  },
  passkeys: {
    title: 'Clés d’accès',
    intro:
      'Connectez-vous avec votre visage, votre empreinte ou le verrouillage de l’écran, sans attendre de code.',
    empty: 'Aucune clé d’accès',
    unnamed: 'Clé d’accès',
    addedOn: 'Ajoutée le {{date}}',
    usedOn: 'Dernière utilisation le {{date}}',
    add: 'Ajouter une clé d’accès',
    added: 'Clé d’accès ajoutée',
    unsupported: 'Ce téléphone ne peut pas créer de clé d’accès.',
    notMade:
      'Le téléphone n’a pas créé de clé d’accès. Il en a peut-être déjà une pour ce compte.',
    notFound:
      'Ce téléphone n’a pas de clé d’accès pour Softpedal. Connectez-vous par e-mail.',
    signIn: 'Utiliser une clé d’accès',
    remove: {
      label: 'Retirer {{name}}',
      title: 'Retirer cette clé d’accès\u00a0?',
      message:
        'Elle ne permettra plus de vous connecter. Un code par e-mail fonctionne toujours.',
    },
  },
  tiers: { free: 'Gratuit', plus: 'Plus' },
  allowances: {
    rides: 'Sorties',
    routes: 'Parcours enregistrés',
    storageBytes: 'Photos et notes vocales',
    unlimited: 'Illimité',
    usedOf: '{{used}} sur {{limit}}',
  },
  subscription: {
    title: 'Abonnement',
    yourPlan: 'Votre forfait',
    usage: 'Utilisation',
    getPlus: 'Passer à Plus',
    manage:
      'Pour le modifier ou le résilier, ouvrez les abonnements de votre boutique d’applications.',
    standing: {
      free: 'Le suivi en direct, le SOS et le chat sont gratuits.',
      lapsed:
        'Plus a pris fin. Tout ce que vous avez enregistré est toujours là.',
      renews: 'Renouvellement le {{date}}.',
      ends: 'Valable jusqu’au {{date}}.',
      pastDue:
        'Le dernier paiement a échoué. Mettez-le à jour dans votre boutique d’applications pour garder Plus.',
    },
  },
  storage: {
    title: 'Libérer de l’espace',
    detail: 'Voir et supprimer vos photos et notes vocales',
    empty: 'Aucune photo ni note vocale',
    emptyMessage:
      'Ce que vous envoyez dans les sorties, les groupes et les discussions apparaît ici.',
    photo: 'Photo',
    voice: 'Note vocale',
    delete: {
      photo: 'Supprimer la photo du {{date}}',
      voice: 'Supprimer la note vocale du {{date}}',
      title: 'Supprimer définitivement\u00a0?',
      message:
        'Elle disparaîtra aussi des sorties, publications et discussions où elle figure.',
    },
  },
  paywall: {
    title: 'Softpedal Plus',
    intro: 'De la place pour chaque sortie, parcours et photo.',
    met: {
      rides: 'Vous avez utilisé les {{limit}} sorties du forfait Gratuit.',
      routes: 'Vous avez enregistré les {{limit}} parcours du forfait Gratuit.',
      storageBytes:
        'Votre espace de {{limit}} pour les photos et notes vocales est plein.',
    },
    prioritySupport: 'Assistance prioritaire',
    earlyAccess: 'Nouveautés en avant-première',
    included: 'Inclus',
    notIncluded: 'Non inclus',
    comparison: '{{feature}}. Gratuit\u00a0: {{free}}. Plus\u00a0: {{plus}}.',
    period: { month: 'Mensuel', year: 'Annuel' },
    price: { month: '{{price}} par mois', year: '{{price}} par an' },
    subscribe: 'S’abonner',
    restore: 'Restaurer l’achat',
    terms:
      'L’abonnement se renouvelle jusqu’à sa résiliation dans votre boutique d’applications. Si Plus prend fin, rien de ce que vous avez enregistré n’est supprimé.',
    unavailable:
      'Les achats ne sont pas disponibles dans cette version de l’application.',
    alreadyPlus: 'Vous avez le forfait Plus.',
  },
  purchase: {
    active: 'Bienvenue dans Plus',
    cancelled: 'L’achat a été annulé. Votre forfait ne change pas.',
    refused: 'La boutique a refusé le paiement. Votre forfait ne change pas.',
    unreachable: 'La boutique est injoignable. Votre forfait ne change pas.',
    none: 'La boutique n’a aucun achat à restaurer.',
    taken: 'Cet achat appartient à un autre compte Softpedal.',
    unconfirmed: 'La boutique n’a pas confirmé cet achat.',
    waiting:
      'Votre achat n’est pas perdu. Plus démarre dès que Softpedal peut le confirmer, sans nouveau paiement.',
  },
  support: {
    title: 'Assistance',
    intro:
      'Dites-nous ce qui ne va pas ou ce qui vous manque. Nous répondrons à {{email}}.',
    priority: 'Prioritaire',
    priorityNotice: 'Avec Plus, votre message est marqué comme prioritaire.',
    attachLog: 'Joindre le journal d’erreurs',
    logHint:
      'Les derniers échecs sur ce téléphone. Il ne contient ni positions ni messages.',
    subject: 'Objet (facultatif)',
    message: 'Message',
    send: 'Envoyer',
    sent: 'Votre message a été envoyé.',
  },
  export: {
    title: 'Exporter mes données',
    detail: 'Vos traces, parcours, messages et photos dans un fichier zip',
    working: 'Préparation de votre copie…',
  },
  about: {
    title: 'À propos',
    rules: 'Règles de la communauté',
    respect: {
      name: 'Soyez de bonne compagnie',
      meaning:
        'Ne publiez rien d’injurieux, de haineux, de sexuel ou d’illégal, ni aucun spam.',
    },
    privacy: {
      name: 'Gardez pour vous la position des autres',
      meaning: 'Ne dites pas où quelqu’un se trouve ou habite sans son accord.',
    },
    reporting: {
      name: 'Signaler et bloquer',
      meaning:
        'Vous pouvez signaler un message, une publication, une sortie, un parcours, un groupe ou un cycliste, et bloquer n’importe qui. Ce qui enfreint ces règles est retiré.',
    },
    road: {
      name: 'La route d’abord',
      meaning:
        'Un parcours ou un radar peut se tromper, et un SOS n’appelle pas les secours.',
    },
    credits: 'Données cartographiques',
    licence: 'Sous licence Open Database',
  },
  signOut: {
    label: 'Se déconnecter',
    plain: {
      title: 'Se déconnecter\u00a0?',
      message:
        'Votre compte reste intact. Il n’en restera rien sur ce téléphone.',
      confirm: 'Se déconnecter',
    },
    sos: {
      title: 'Votre SOS est toujours actif',
      message:
        'La déconnexion n’y met pas fin, et les personnes alertées ne verront plus où vous êtes.',
      confirm: 'Se déconnecter quand même',
    },
    unsentSos: {
      title: 'Votre SOS n’est pas parti',
      message:
        'Si vous vous déconnectez maintenant, ce téléphone n’essaiera plus de l’envoyer.',
      confirm: 'Se déconnecter quand même',
    },
    unsentOk: {
      title: 'Votre «\u00a0Tout va bien\u00a0» n’est pas parti',
      message:
        'Si vous vous déconnectez maintenant, votre SOS reste actif pour les personnes alertées.',
      confirm: 'Se déconnecter quand même',
    },
    riding: {
      title: 'Vous enregistrez une sortie',
      message: 'La déconnexion y met fin, et le groupe ne vous verra plus.',
      confirm: 'Terminer et se déconnecter',
    },
    unsent: {
      title: 'Des éléments ne sont pas encore envoyés',
      message:
        'Ils ne sont que sur ce téléphone et seront perdus si vous vous déconnectez. La liste est dans Réglages, sous «\u00a0Envois\u00a0».',
      confirm: 'Se déconnecter et les perdre',
    },
    receipt: {
      title: 'Votre achat n’est pas encore confirmé',
      message:
        'Si vous vous déconnectez, choisissez «\u00a0Restaurer l’achat\u00a0» à votre retour.',
      confirm: 'Se déconnecter',
    },
  },
  deletion: {
    title: 'Supprimer mon compte',
    warning: 'C’est immédiat et irréversible.',
    removedTitle: 'Ce qui est supprimé',
    removed:
      'Votre profil, votre adresse e-mail, vos clés d’accès, réglages, traces, sorties en solo, parcours non publics, zones protégées, contacts d’urgence, messages, publications, photos et notes vocales.',
    keptTitle: 'Ce qui reste',
    kept: 'Les parcours que vous avez publiés et les sorties que d’autres ont rejointes restent à leur disposition, sans votre nom. Vos notes sur les haltes aussi.',
    subscription:
      'Un abonnement Plus continue jusqu’à sa résiliation dans votre boutique d’applications.',
    action: 'Supprimer définitivement',
    question: 'Supprimer le compte {{email}}\u00a0?',
    done: 'Votre compte a été supprimé.',
  },
};
