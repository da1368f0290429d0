import type { German } from '../languages';

export const recording: German['recording'] = {
  start: 'Starten',
  startSolo: 'Solofahrt starten',
  backToRide: 'Zur Fahrt',
  oneAtATime: 'Beende „{{title}}“, bevor du eine weitere Fahrt startest.',
  locationRefused:
    'Softpedal braucht deinen genauen Standort, um eine Fahrt aufzuzeichnen.',
  storageFull: 'Dein Handy ist voll. Schaff Platz, um diese Fahrt zu behalten.',
  soloTitle: {
    morning: 'Morgenrunde',
    afternoon: 'Nachmittagsrunde',
    evening: 'Abendrunde',
    night: 'Nachtfahrt',
  },
  progress: { out: 'Läuft · {{distance}}', paused: 'Pausiert · {{distance}}' },
  audience: {
    everyone: 'Alle auf dieser Fahrt sehen, wo du bist.',
    followers:
      'Auf dieser Fahrt sehen nur Follower, denen du es erlaubst, wo du bist.',
    group:
      'Auf dieser Fahrt sehen Mitglieder deiner Gruppen und Follower, denen du es erlaubst, wo du bist.',
    none: 'Niemand sieht, wo du bist, solange du kein SOS sendest.',
  },
  needs: {
    location: {
      title: 'Genauer Standort',
      reason:
        'Zeichnet deinen Track auf. Dich sieht nur, wer auf derselben Fahrt ist oder deinen Link hat, und nie in deinen Schutzzonen.',
    },
    background: {
      title: 'Standort immer erlauben',
      reason:
        'Zeichnet im Hintergrund weiter auf und teilt deine Position, auch bei ausgeschaltetem Display. Das endet mit der Fahrt.',
    },
    notifications: {
      title: 'Mitteilungen',
      reason:
        'Erinnern dich ans Pausieren oder Beenden und melden dir ein SOS.',
    },
  },
  ask: {
    permissions: { title: 'Vor deiner ersten Fahrt', proceed: 'Weiter' },
    screenOn: {
      title: 'Lass das Display an',
      message:
        'Softpedal darf deinen Standort nicht im Hintergrund nutzen. Deine Fahrt wird darum nur aufgezeichnet, solange die App zu sehen ist. Soll das Handy in die Trikottasche, erlaube den Standort immer.',
      remedy: 'Einstellungen',
      proceed: 'Trotzdem starten',
    },
    zone: {
      title: 'Startest du von zu Hause?',
      message:
        'Bei einer öffentlichen Fahrt können alle mitfahren und vielleicht sehen, wo du losfährst. Eine Schutzzone verbirgt dich hier in der Nähe.',
      remedy: 'Hier eine Zone anlegen',
      proceed: 'Trotzdem starten',
    },
  },
  service: 'Deine Fahrt wird aufgezeichnet.',
  closed: {
    title: 'Deine Fahrt wurde beendet',
    body: 'Die Aufzeichnung lief noch. Was du gefahren bist, bleibt erhalten.',
  },
  reminders: {
    noGps: 'Kein GPS, darum wird nichts aufgezeichnet.',
    carried: {
      title: 'Fahrt beenden?',
      body: 'Du bist wohl im Auto oder Zug. Das zählt nicht, und niemand sieht, wo du bist.',
    },
    pause: { title: 'Fahrt pausieren?', body: 'Du stehst seit 3 Minuten.' },
    finish: { title: 'Fahrt beenden?', body: 'Du stehst seit 15 Minuten.' },
    resume: {
      title: 'Fahrt fortsetzen?',
      body: 'Du fährst wieder, aber deine Fahrt ist noch pausiert.',
    },
  },
  uploads: {
    title: 'Uploads',
    view: 'Ansehen',
    recent: 'Zuletzt hochgeladen',
    waiting_one: '{{count}} Upload wartet.',
    waiting_other: '{{count}} Uploads warten.',
    failed_one: '{{count}} Upload ist fehlgeschlagen.',
    failed_other: '{{count}} Uploads sind fehlgeschlagen.',
    privacyFailed:
      'Eine Änderung deiner Privatsphäre wurde abgelehnt. Deine Position bleibt auf diesem Handy, bis du die Änderung wiederholst oder verwirfst.',
    emptyTitle: 'Alles ist hochgeladen',
    emptyMessage:
      'Was du ohne Empfang aufzeichnest oder schreibst, wartet hier.',
    automatic:
      'Was wartet, wird von selbst hochgeladen, sobald du Empfang hast.',
    discard: 'Verwerfen',
    discardTitle: 'Diesen Upload verwerfen?',
    discardMessage: 'Er wird nie gesendet.',
    seePlans: 'Tarife ansehen',
    states: {
      queued: 'Wartet',
      uploading: 'Lädt hoch',
      done: 'Fertig',
      failed: 'Fehler',
    },
    kinds: {
      track: 'Track',
      regroup: 'Wartepunkt',
      sos: 'SOS',
      sosCleared: 'SOS-Entwarnung',
      signal: 'Meldung an die Gruppe',
      message: 'Nachricht',
      reaction: 'Reaktion',
      album: 'Änderung am Album',
      photo: 'Foto',
      voice: 'Sprachnotiz',
      post: 'Gruppenbeitrag',
      profile: 'Profil',
      settings: 'Einstellungen',
      zone: 'Schutzzone',
      contact: 'Notfallkontakt',
      sensor: 'Sensor',
    },
  },
  summary: {
    title: 'Fahrtübersicht',
    sharedRide: 'Geteilte Fahrt',
    name: 'Name der Fahrt',
    distance: 'Distanz',
    climb: 'Anstieg',
    moving: 'Fahrzeit',
    startPin: 'Anfang des Tracks',
    endPin: 'Ende des Tracks',
    noTrack: 'Zu dieser Fahrt gibt es keinen Track.',
    hiddenPart: 'Der graue Teil liegt in einer Schutzzone. Nur du siehst ihn.',
    notSaved: 'Nicht gespeichert',
    pastLimit:
      'Dein Tarif hatte keinen Platz für diese Fahrt. Solange sie nicht gespeichert ist, zählt sie nicht für deine Ziele.',
    saved: 'Fahrt gespeichert',
    savedLocally: 'Auf diesem Handy gespeichert, noch nicht hochgeladen',
    share: 'Mit Gruppe teilen',
    exportGpx: 'GPX exportieren',
    needsUpload: 'Das geht, sobald der Track hochgeladen ist.',
    details: 'Details zur Fahrt',
    media: 'Fotos und Sprachnotizen',
    noMedia: 'Zu dieser Fahrt gibt es noch keine.',
    deleteMedium: {
      photo: 'Dieses Foto löschen?',
      voice: 'Diese Sprachnotiz löschen?',
    },
    addPhoto: 'Foto hinzufügen',
    takePhoto: 'Foto aufnehmen',
    choosePhoto: 'Aus der Galerie wählen',
  },
};
