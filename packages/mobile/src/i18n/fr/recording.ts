import type { French } from '../languages';

export const recording: French['recording'] = {
  start: 'Démarrer',
  startSolo: 'Rouler en solo',
  backToRide: 'Revenir à la sortie',
  oneAtATime:
    'Terminez «\u00a0{{title}}\u00a0» avant de démarrer une autre sortie.',
  locationRefused:
    'Softpedal a besoin de votre position exacte pour enregistrer une sortie.',
  storageFull:
    'Votre téléphone est plein. Libérez de l’espace pour garder cette sortie.',
  soloTitle: {
    morning: 'Sortie du matin',
    afternoon: 'Sortie de l’après-midi',
    evening: 'Sortie du soir',
    night: 'Sortie de nuit',
  },
  progress: {
    out: 'En cours · {{distance}}',
    paused: 'En pause · {{distance}}',
  },
  audience: {
    everyone: 'Les cyclistes de cette sortie verront où vous êtes.',
    followers:
      'Sur cette sortie, seuls les abonnés que vous autorisez verront où vous êtes.',
    group:
      'Sur cette sortie, les membres de vos groupes et les abonnés que vous autorisez verront où vous êtes.',
    none: 'Personne ne verra où vous êtes, sauf si vous envoyez un SOS.',
  },
  needs: {
    location: {
      title: 'Position exacte',
      reason:
        'Enregistre votre trace. Seuls les cyclistes de la même sortie et ceux qui ont votre lien vous voient, et jamais dans vos zones protégées.',
    },
    background: {
      title: 'Position toujours autorisée',
      reason:
        'Poursuit l’enregistrement et le partage en arrière-plan, écran éteint. Tout s’arrête à la fin de la sortie.',
    },
    notifications: {
      title: 'Notifications',
      reason:
        'Vous rappellent de mettre en pause ou de terminer, et vous préviennent d’un SOS.',
    },
  },
  ask: {
    permissions: { title: 'Avant votre première sortie', proceed: 'Continuer' },
    screenOn: {
      title: 'Gardez l’écran allumé',
      message:
        'Softpedal n’a pas accès à votre position en arrière-plan\u00a0: la sortie n’est enregistrée que si l’application est à l’écran. Pour rouler avec le téléphone en poche, autorisez toujours la position.',
      remedy: 'Ouvrir Réglages',
      proceed: 'Démarrer quand même',
    },
    zone: {
      title: 'Vous partez de chez vous\u00a0?',
      message:
        'Tout le monde peut rejoindre une sortie publique et voir d’où vous partez. Une zone protégée vous masque tant que vous êtes près d’ici.',
      remedy: 'Ajouter une zone ici',
      proceed: 'Démarrer quand même',
    },
  },
  service: 'Votre sortie est en cours d’enregistrement.',
  closed: {
    title: 'Votre sortie a été terminée',
    body: 'L’enregistrement tournait encore. Ce que vous avez parcouru est conservé.',
  },
  reminders: {
    noGps: 'Pas de GPS\u00a0: rien n’est enregistré.',
    carried: {
      title: 'Terminer la sortie\u00a0?',
      body: 'Vous semblez être en voiture ou en train. Cela ne compte pas, et personne ne voit où vous êtes.',
    },
    pause: {
      title: 'Mettre la sortie en pause\u00a0?',
      body: 'Vous n’avez pas bougé depuis 3 minutes.',
    },
    finish: {
      title: 'Terminer la sortie\u00a0?',
      body: 'Vous n’avez pas bougé depuis 15 minutes.',
    },
    resume: {
      title: 'Reprendre la sortie\u00a0?',
      body: 'Vous roulez de nouveau, mais la sortie est toujours en pause.',
    },
  },
  uploads: {
    title: 'Envois',
    view: 'Voir',
    recent: 'Envois récents',
    waiting_one: '{{count}} envoi est en attente.',
    waiting_many: '{{count}} d’envois sont en attente.',
    waiting_other: '{{count}} envois sont en attente.',
    failed_one: '{{count}} envoi a échoué.',
    failed_many: '{{count}} d’envois ont échoué.',
    failed_other: '{{count}} envois ont échoué.',
    privacyFailed:
      'Un changement de confidentialité a été refusé. Votre position reste sur ce téléphone tant que vous ne l’avez pas renvoyé ou abandonné.',
    emptyTitle: 'Tout est envoyé',
    emptyMessage: 'Ce que vous enregistrez ou écrivez sans réseau attend ici.',
    automatic: 'Les envois en attente partent d’eux-mêmes au retour du réseau.',
    discard: 'Abandonner',
    discardTitle: 'Abandonner cet envoi\u00a0?',
    discardMessage: 'Il ne partira jamais.',
    seePlans: 'Voir les forfaits',
    states: {
      queued: 'En attente',
      uploading: 'En cours',
      done: 'Terminé',
      failed: 'Échec',
    },
    kinds: {
      track: 'Trace',
      regroup: 'Point de ralliement',
      sos: 'SOS',
      sosCleared: 'Fin du SOS',
      signal: 'Signal au groupe',
      message: 'Message',
      reaction: 'Réaction',
      album: 'Modification d’un album',
      photo: 'Photo',
      voice: 'Note vocale',
      post: 'Publication',
      profile: 'Profil',
      settings: 'Réglages',
      zone: 'Zone protégée',
      contact: 'Contact d’urgence',
      sensor: 'Capteur',
    },
  },
  summary: {
    title: 'Résumé de la sortie',
    sharedRide: 'Sortie partagée',
    name: 'Nom de la sortie',
    distance: 'Distance',
    climb: 'Dénivelé',
    moving: 'En selle',
    startPin: 'Début de la trace',
    endPin: 'Fin de la trace',
    noTrack: 'Il n’y a pas de trace à afficher pour cette sortie.',
    hiddenPart:
      'La partie grise est dans une zone protégée. Personne d’autre ne la voit.',
    notSaved: 'Non enregistrée',
    pastLimit:
      'Votre forfait n’avait plus de place pour cette sortie. Tant qu’elle n’est pas enregistrée, elle ne compte pas pour vos objectifs.',
    saved: 'Sortie enregistrée',
    savedLocally: 'Enregistrée sur ce téléphone, pas encore envoyée',
    share: 'Partager au groupe',
    exportGpx: 'Exporter en GPX',
    needsUpload: 'Ce sera possible une fois la trace envoyée.',
    details: 'Détails de la sortie',
    media: 'Photos et notes vocales',
    noMedia: 'Aucune pour cette sortie.',
    deleteMedium: {
      photo: 'Supprimer cette photo\u00a0?',
      voice: 'Supprimer cette note vocale\u00a0?',
    },
    addPhoto: 'Ajouter une photo',
    takePhoto: 'Prendre une photo',
    choosePhoto: 'Choisir dans la galerie',
  },
};
