import type { French } from '../languages';

export const safety: French['safety'] = {
  refused: 'Une modification n’a pas été enregistrée\u00a0: {{reason}}',
  heldUp:
    'Une modification n’est encore que sur ce téléphone. Jusqu’à son envoi, les autres voient la même chose qu’avant.',
  dismiss: 'Fermer',
  profile: {
    title: 'Profil',
    edit: 'Modifier le profil',
    share: 'Partager le profil',
    invitation: 'Suivez {{name}} sur Softpedal\u00a0: {{link}}',
    requests: 'Demandes de suivi',
    moreRequests: 'Voir plus de demandes',
    followers: {
      tab: 'Abonnés',
      empty: 'Aucun abonné',
      hint: 'Partagez votre profil avec ceux qui roulent avec vous. Vous choisissez ce que chacun voit.',
    },
    following: {
      tab: 'Suivis',
      empty: 'Vous ne suivez personne',
      hint: 'Suivez vos amis pour les inviter à vos sorties.',
    },
    blocked: {
      tab: 'Bloqués',
      empty: 'Personne n’est bloqué',
      hint: 'Vous pouvez bloquer quelqu’un depuis son profil.',
    },
  },
  find: {
    title: 'Trouver des cyclistes',
    search: 'Rechercher par nom',
    start: 'Avec qui roulez-vous\u00a0?',
    startHint: 'Saisissez un nom, ou demandez-lui le lien de son profil.',
    short: 'Continuez à taper',
    shortHint:
      'Il faut trois lettres du nom pour trouver quelqu’un qui n’est ni un ami ni membre de vos groupes.',
    none: 'Aucun cycliste trouvé',
    noneHint: 'Vérifiez l’orthographe, ou demandez-lui le lien de son profil.',
  },
  rider: {
    lift: 'Lever',
    liftTitle: 'Lever la restriction de {{name}}\u00a0?',
    liftMessage:
      'Pendant une sortie commune, cette personne verra de vous la même chose que les autres.',
    follow: 'Suivre',
    followBack: 'Suivre aussi',
    unfollow: 'Ne plus suivre',
    unfollowTitle: 'Ne plus suivre {{name}}\u00a0?',
    unfollowMessage:
      'Pour suivre de nouveau cette personne, il faudra le lui demander.',
    withdraw: 'Annuler la demande',
    requested: 'En attente',
    accepted: 'Suivi',
    followsYou: 'Vous suit',
    wantsToFollow: 'Souhaite vous suivre',
    accept: 'Accepter',
    acceptName: 'Accepter {{name}}',
    decline: 'Refuser',
    declineName: 'Refuser {{name}}',
    message: 'Message',
    remove: 'Retirer des abonnés',
    removeTitle: 'Retirer {{name}} de vos abonnés\u00a0?',
    removeMessage:
      'Lors d’une sortie commune, votre réglage de partage s’appliquera. Ce que vous lui avez masqué reste masqué.',
    block: 'Bloquer',
    blockTitle: 'Bloquer {{name}}\u00a0?',
    blockMessage:
      'Vous ne pourrez plus vous voir en sortie, vous suivre, vous écrire ni recevoir vos SOS respectifs. Cette personne n’est pas prévenue.',
    blocked: 'Vous avez bloqué cette personne.',
    unblock: 'Débloquer',
    unblockTitle: 'Débloquer {{name}}\u00a0?',
    unblockMessage:
      'Cette personne pourra de nouveau vous voir lors de vos sorties communes.',
  },
  restricted: {
    title: 'Anciens abonnés qui en voient moins',
    location:
      '{{name}} ne vous suit plus et ne voit toujours pas votre position.',
    speed: '{{name}} ne vous suit plus et ne voit toujours pas votre vitesse.',
  },
  scope: {
    title: 'Ce que {{name}} peut voir',
    intro:
      'Seulement pendant une sortie commune, et jamais dans vos zones protégées. Vous pouvez changer d’avis à tout moment.',
    location: 'Position',
    speed: 'Vitesse',
    power: 'Puissance',
    locationHint: 'Désactivée, elle lui reste masquée même pendant un SOS.',
    sharingOff:
      'Vous ne partagez avec personne pour le moment\u00a0: ceci ne vaut que pendant un SOS, ou si vous changez ce réglage.',
    summary: {
      nothing: 'Ne voit rien en direct',
      location: 'Voit votre position',
      speed: 'Voit votre vitesse',
      power: 'Voit votre puissance',
      locationSpeed: 'Voit position et vitesse',
      locationPower: 'Voit position et puissance',
      speedPower: 'Voit vitesse et puissance',
      everything: 'Voit position, vitesse et puissance',
    },
  },
  zones: {
    title: 'Zones protégées',
    count: '{{used}} sur {{most}}',
    intro:
      'Dans une zone, personne ne voit où vous êtes. Appuyez longuement sur la carte pour en ajouter une.',
    empty:
      'Aucune zone. La plupart des cyclistes commencent par leur domicile.',
    swipeHint: 'Balayez une zone vers la gauche pour la supprimer.',
    addHere: 'Ajouter une zone où je suis',
    noPosition:
      'Votre position est inconnue. Appuyez plutôt longuement sur la carte.',
    radiusOf: 'Rayon de {{radius}}',
    newTitle: 'Nouvelle zone',
    name: 'Nom',
    firstName: 'Domicile',
    radius: 'Rayon',
    chosenPlace: 'Le lieu à masquer',
    whyShifted:
      'Le cercle est décentré exprès, pour que son centre ne trahisse pas votre porte.',
    save: 'Enregistrer la zone',
    saved: 'Votre position est désormais masquée dans «\u00a0{{name}}\u00a0».',
    waiting:
      '«\u00a0{{name}}\u00a0» est enregistrée sur ce téléphone. Jusqu’à son envoi, d’autres peuvent encore voir où vous étiez.',
    deleteName: 'Supprimer {{name}}',
    deleteTitle: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    deleteMessage:
      'Les cyclistes avec qui vous partagez vous y verront désormais.',
  },
  warning: {
    title: 'Dans votre zone protégée',
    point:
      'Ce lieu est dans «\u00a0{{name}}\u00a0». Les autres verront exactement où il se trouve.',
    line: 'Ce parcours entre dans «\u00a0{{name}}\u00a0». Les autres le verront en entier, départ et arrivée compris.',
    uncheckedTitle: 'Vos zones protégées ne sont pas chargées',
    unchecked:
      'Ceci se trouve peut-être dans l’une d’elles, et les autres le verront.',
    confirm: 'Partager quand même',
  },
  contacts: {
    title: 'Contacts d’urgence',
    intro:
      'Quand vous envoyez un SOS, votre téléphone prépare un SMS pour ces personnes, avec votre position et un lien pour vous suivre en direct. Elles n’ont pas besoin de l’application.',
    empty: 'Aucun contact d’urgence',
    emptyHint:
      'Ajoutez une personne à prévenir en cas de SOS. Elle n’a besoin ni d’application ni de compte.',
    add: 'Ajouter un contact',
    edit: 'Modifier le contact',
    name: 'Nom',
    phone: 'Numéro de téléphone',
    phoneHint: 'Avec l’indicatif du pays, il fonctionne aussi à l’étranger.',
    notify: 'Alerter en cas de SOS',
    notifyHint: 'Reçoit un lien vers votre position en direct.',
    alerted: 'Avec SOS',
    notAlerted: 'Sans SOS',
    nobodyAlerted:
      'Aucun de vos contacts n’est alerté quand vous envoyez un SOS.',
    delete: 'Supprimer le contact',
    deleteTitle: 'Supprimer {{name}}\u00a0?',
    deleteMessage:
      'Cette personne ne recevra plus de lien quand vous enverrez un SOS.',
  },
  sos: {
    button: 'SOS',
    send: 'Envoyer un SOS',
    holdHint: 'Maintenez 2 secondes pour envoyer un SOS.',
    keepHolding: 'Maintenez pour envoyer un SOS',
    letGo: 'Relâchez pour annuler.',
    notSent: 'Pas encore envoyé',
    sent: 'SOS envoyé',
    unseen: 'SOS pas encore vu',
    trying: 'Nous essayons toujours d’envoyer votre SOS.',
    waiting:
      'Votre SOS partira dès qu’il y aura une connexion. Un appel ou un SMS peut passer dès maintenant.',
    refused:
      'Le serveur n’a pas accepté votre SOS\u00a0: personne n’a été alerté. Demandez de l’aide par appel ou SMS.',
    ridersAlerted_zero: 'Aucun autre cycliste n’a été alerté.',
    ridersAlerted_one: '{{count}} cycliste a été alerté.',
    ridersAlerted_many: '{{count}} de cyclistes ont été alertés.',
    ridersAlerted_other: '{{count}} cyclistes ont été alertés.',
    contactsOnly: 'SOS aux contacts seulement',
    contactsOnlyHint: 'Vous n’êtes plus de la sortie.',
    offRide:
      'Vous ne faites plus partie de cette sortie\u00a0: ses cyclistes ne voient pas votre SOS.',
    earlier: 'Votre SOS précédent est toujours actif',
    earlierHint: 'Il n’a pas été envoyé à cette sortie.',
    noRiderYet:
      'Personne sur la sortie ne l’a encore vu. Leur appli est peut-être fermée.',
    unreached_one: '{{count}} autre ne l’a pas encore reçu.',
    unreached_many: '{{count}} d’autres ne l’ont pas encore reçu.',
    unreached_other: '{{count}} autres ne l’ont pas encore reçu.',
    arrived: 'Votre SOS est maintenant actif',
    seeReach: 'Ouvrez Softpedal pour voir qui a été alerté.',
    sharedOpened: 'Un contact a ouvert le lien à {{time}}',
    linksOpened_one: '{{count}} contact a ouvert votre lien.',
    linksOpened_many: '{{count}} de contacts ont ouvert votre lien.',
    linksOpened_other: '{{count}} contacts ont ouvert votre lien.',
    linksReady:
      'Ouvrez Softpedal pour envoyer le lien en direct à vos contacts par SMS.',
    reachOut: 'Touchez pour appeler ou écrire.',
    noContacts:
      'Vous n’avez aucun contact d’urgence\u00a0: personne ne reçoit de lien.',
    noPosition: {
      notRiding:
        'Vous n’enregistrez pas cette sortie\u00a0: personne ne voit où vous êtes. Dites-le par SMS ou par téléphone.',
      noFix:
        'Votre téléphone n’a pas encore de position. Dites où vous êtes par SMS ou par téléphone.',
      inZone:
        'Vous êtes dans une zone protégée\u00a0: votre position est masquée. Seul votre SMS l’indique.',
      held: 'Votre position reste sur ce téléphone tant que vos réglages de confidentialité ne sont pas synchronisés avec le serveur. Votre SMS l’indique.',
    },
    inDanger: 'Quelqu’un est en danger\u00a0?',
    notEmergencyServices: 'Softpedal n’appelle pas les secours.',
    call: 'Appeler',
    callName: 'Appeler {{name}}',
    callFailed:
      'L’appel n’a pas pu être lancé. Composez vous-même le {{phone}}.',
    textName: 'SMS à {{name}}',
    textLink: 'Envoyer mon lien par SMS',
    textPosition: 'Ma position par SMS',
    textFailed: 'Le SMS n’a pas pu être ouvert. Appelez plutôt.',
    notAlerted: 'Ne reçoit pas de lien',
    noLink: 'Pas encore de lien',
    notOpened: 'Lien pas encore ouvert',
    opened: 'Lien ouvert à {{time}}',
    clear: 'Tout va bien',
    staysOn: 'Votre SOS reste actif jusqu’à ce que vous y mettiez fin.',
    clearTitle: 'Tout va bien\u00a0?',
    clearMessage: 'Votre SOS prend fin pour toutes les personnes alertées.',
    clearConfirm: 'Mettre fin au SOS',
    clearing:
      'Votre «\u00a0Tout va bien\u00a0» n’est pas encore parti. Nous réessayons.',
    stillOn: 'Votre SOS est toujours actif',
    leaveRide:
      'Vous quittez ainsi la sortie, dont les cyclistes ne verront plus ni votre SOS ni votre position. Les liens de vos contacts restent actifs.',
    leaveAnyway: 'Quitter quand même',
    deleteAccount:
      'Supprimer votre compte y met fin sans dire à personne que vous allez bien. Les liens de vos contacts cessent de fonctionner, et c’est irréversible.',
    endsSharedLink:
      'Votre SOS est actif. Supprimer ce contact, le désactiver ou changer son numéro met fin au lien envoyé à tous. Renvoyez un SMS aux autres.',
    finish: {
      sent: 'Si vous terminez, ceux qui viennent vous aider ne verront plus où vous êtes.',
      unsent:
        'Il n’est pas encore parti et, si vous terminez, il arriverait sans votre position.',
      ok: 'Tout va bien\u00a0: finir SOS et sortie',
      keepOn: 'Terminer et garder le SOS',
      stay: 'Continuer à partager ma position',
    },
    other: {
      title: 'SOS de {{name}}',
      hint: 'Touchez pour ouvrir la carte en direct.',
      removal:
        '{{name}} a un SOS actif. Si vous retirez cette personne, plus personne sur la sortie ne verra sa position.',
    },
  },
  text: {
    help: 'SOS de {{name}}\u00a0: je suis à vélo et j’ai besoin d’aide.',
    position: 'Ma position à {{time}}\u00a0: {{coordinates}}',
    noPosition: 'Mon téléphone ne sait pas où je suis.',
    link: 'Ma position en direct\u00a0: {{url}}',
    allClear: 'C’est {{name}}\u00a0: tout va bien, je n’ai plus besoin d’aide.',
  },
  view: {
    unnamed: 'Quelqu’un',
    needsHelp: '{{name}} a besoin d’aide',
    isOk: '{{name}} va bien',
    alertedAt: 'SOS reçu {{day}} à {{time}}',
    near: 'À proximité\u00a0: {{address}}',
    fixAge: 'Position d’il y a {{seconds}}\u00a0s',
    oldFixAge: 'Dernière position connue, il y a {{age}}',
    noPosition: {
      noFix:
        'Son téléphone n’a pas encore envoyé de position. Elle s’affichera ici dès qu’elle arrivera.',
      hidden:
        'Sa position est masquée, car cette personne est dans l’une de ses zones protégées. Appelez-la, ou regardez si elle vous a envoyé ses coordonnées GPS par SMS.',
      finished:
        'Cette personne a terminé sa sortie\u00a0: sa position n’est plus partagée. Elle n’a pas dit que tout allait bien.',
      cleared:
        'Cette personne a mis fin à son SOS, et sa position n’est plus partagée.',
    },
    openInMaps: 'Voir sur une carte',
    copy: 'Copier les coordonnées',
    copied: 'Coordonnées copiées',
    outOfDate:
      'Pas de connexion\u00a0: ces informations datent peut-être. Nouvel essai…',
    link_expired: {
      title: 'Ce lien a expiré',
      message: 'Un lien SOS cesse de fonctionner 24 heures après la sortie.',
    },
    not_found: {
      title: 'Ce lien ne fonctionne pas',
      message:
        'Vérifiez que vous avez ouvert le lien en entier. Si vous vous inquiétez pour la personne qui l’a envoyé, appelez-la.',
    },
  },
};
