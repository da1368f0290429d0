import type { German } from '../languages';

export const account: German['account'] = {
  settings: {
    title: 'Einstellungen',
    display: 'Anzeige',
    safety: 'Sicherheit und Privatsphäre',
    phone: 'Dieses Handy',
    account: 'Konto',
    help: 'Hilfe',
    zones: 'Schutzzonen',
    zoneCount_zero: 'Verbirg deine Position bei Wohnung oder Arbeit',
    zoneCount_one: '{{count}} Zone',
    zoneCount_other: '{{count}} Zonen',
    contacts: 'Notfallkontakte',
    contactCount_zero: 'Wer von deinem SOS erfährt',
    contactCount_one: '{{count}} Kontakt',
    contactCount_other: '{{count}} Kontakte',
    sensorCount_zero: 'Radar und Powermeter',
    sensorCount_one: '{{count}} Sensor gekoppelt',
    sensorCount_other: '{{count}} Sensoren gekoppelt',
    uploads: 'Uploads',
    uploadsWhileRiding:
      'Der Rest deiner Fahrt wird nach dem Beenden hochgeladen',
    uploadCount_zero: 'Alles ist hochgeladen',
    uploadCount_one: '{{count}} noch nicht gesendet',
    uploadCount_other: '{{count}} noch nicht gesendet',
  },
  profile: {
    title: 'Profil bearbeiten',
    removePhoto: 'Foto entfernen',
    signedInAs:
      'Du meldest dich mit {{email}} an. Andere sehen diese Adresse nie.',
  },
  language: 'Sprache',
  style: {
    title: 'Darstellung',
    system: 'Wie das Handy',
    light: 'Hell',
    dark: 'Dunkel',
  },
  sharing: {
    title: 'Live-Freigabe',
    intro:
      'Solange du kein SOS und keinen Live-Link sendest, sieht dich nur, wer auf derselben Fahrt ist. In einer Schutzzone sieht dich niemand.',
    everyone: {
      name: 'Alle auf der Fahrt',
      meaning:
        'Sie sehen deine Position und dein Tempo. Follower sehen, was du ihnen freigegeben hast.',
    },
    group: {
      name: 'Meine Gruppen',
      meaning:
        'Wer mit dir in einer Gruppe ist, sieht deine Position und dein Tempo. Follower sehen, was du ihnen freigegeben hast.',
    },
    followers: {
      name: 'Nur Follower',
      meaning:
        'Sie sehen, was du ihnen jeweils freigegeben hast. Andere sehen „Teilt nicht“.',
    },
    none: {
      name: 'Niemand',
      meaning: 'Alle sehen „Teilt nicht“, solange du kein SOS sendest.',
    },
  },
  alerts: {
    title: 'Mitteilungen',
    off: 'Auf diesem Handy ausgeschaltet',
    offNotice:
      'Mitteilungen sind auf diesem Handy aus. Darum erscheint keine davon, auch kein SOS.',
    turnOn: 'Einschalten',
    sosAlways:
      'SOS-Alarme lassen sich nicht abschalten. Einen einzelnen Chat schaltest du dort stumm.',
    rideReminders: {
      name: 'Erinnerungen',
      meaning: 'Vor einer Fahrt, bei der du dabei bist',
    },
    rideChanges: {
      name: 'Änderungen an Fahrten',
      meaning: 'Neue Zeit, neuer Ort, neue Route oder eine Absage',
    },
    rideMail: {
      name: 'Notfalls per E-Mail',
      meaning:
        'Wenn die App eine Absage, eine Verlegung oder einen freien Platz verpasst',
    },
    invitations: {
      name: 'Einladungen',
      meaning: 'Wenn dich jemand zu einer Fahrt einlädt',
    },
    followRequests: {
      name: 'Follower-Anfragen',
      meaning: 'Wenn dir jemand folgen möchte',
    },
    messages: {
      name: 'Nachrichten',
      meaning: 'Einzel-, Gruppen- und Fahrt-Chats',
    },
    crewStarting: {
      name: 'Gruppe startet',
      meaning: 'Wenn deine Leute losfahren',
    },
    offTheBack: {
      name: 'Abgehängt',
      meaning: 'Wenn jemand weit hinter die Gruppe zurückfällt',
    },
  },
  passkeys: {
    title: 'Passkeys',
    intro:
      'Melde dich mit Gesicht, Fingerabdruck oder Displaysperre an, ohne auf einen Code zu warten.',
    empty: 'Noch keine Passkeys',
    unnamed: 'Passkey',
    addedOn: 'Hinzugefügt am {{date}}',
    usedOn: 'Zuletzt benutzt am {{date}}',
    add: 'Passkey hinzufügen',
    added: 'Passkey hinzugefügt',
    unsupported: 'Dieses Handy kann keine Passkeys erstellen.',
    notMade:
      'Das Handy hat keinen Passkey erstellt. Vielleicht hat es für dieses Konto schon einen.',
    notFound:
      'Dieses Handy hat keinen Passkey für Softpedal. Melde dich per E-Mail an.',
    signIn: 'Mit Passkey anmelden',
    remove: {
      label: '{{name}} entfernen',
      title: 'Diesen Passkey entfernen?',
      message:
        'Du kannst dich damit nicht mehr anmelden. Ein Code per E-Mail geht immer.',
    },
  },
  tiers: { free: 'Gratis', plus: 'Plus' },
  allowances: {
    rides: 'Fahrten',
    routes: 'Gespeicherte Routen',
    storageBytes: 'Fotos und Sprachnotizen',
    unlimited: 'Ohne Limit',
    usedOf: '{{used}} von {{limit}}',
  },
  subscription: {
    title: 'Abo',
    yourPlan: 'Dein Tarif',
    usage: 'Nutzung',
    getPlus: 'Plus holen',
    manage: 'Zum Ändern oder Kündigen öffnest du die Abos in deinem App-Store.',
    standing: {
      free: 'Live-Tracking, SOS und Chat sind gratis.',
      lapsed:
        'Plus ist abgelaufen. Alles, was du gespeichert hast, ist noch da.',
      renews: 'Verlängert sich am {{date}}.',
      ends: 'Läuft bis zum {{date}}.',
      pastDue:
        'Die letzte Zahlung ist fehlgeschlagen. Prüfe die Zahlungsart in deinem App-Store, um Plus zu behalten.',
    },
  },
  storage: {
    title: 'Speicher freigeben',
    detail: 'Deine Fotos und Sprachnotizen ansehen und löschen',
    empty: 'Keine Fotos oder Sprachnotizen',
    emptyMessage:
      'Was du bei Fahrten, in Gruppen und in Chats hochlädst, steht hier.',
    photo: 'Foto',
    voice: 'Sprachnotiz',
    delete: {
      photo: 'Foto vom {{date}} löschen',
      voice: 'Sprachnotiz vom {{date}} löschen',
      title: 'Endgültig löschen?',
      message:
        'Die Datei verschwindet auch aus den Fahrten, Beiträgen und Chats, die sie zeigen.',
    },
  },
  paywall: {
    title: 'Softpedal Plus',
    intro: 'Platz für jede Fahrt, jede Route und jedes Foto.',
    met: {
      rides: 'Du hast alle {{limit}} Fahrten des Gratis-Tarifs genutzt.',
      routes: 'Du hast alle {{limit}} Routen des Gratis-Tarifs gespeichert.',
      storageBytes:
        'Dein Speicher von {{limit}} für Fotos und Sprachnotizen ist voll.',
    },
    prioritySupport: 'Bevorzugter Support',
    earlyAccess: 'Neue Funktionen früher',
    included: 'Enthalten',
    notIncluded: 'Nicht enthalten',
    comparison: '{{feature}}. Gratis: {{free}}. Plus: {{plus}}.',
    period: { month: 'Monatlich', year: 'Jährlich' },
    price: { month: '{{price}} im Monat', year: '{{price}} im Jahr' },
    subscribe: 'Abonnieren',
    restore: 'Kauf wiederherstellen',
    terms:
      'Das Abo verlängert sich, bis du es in deinem App-Store kündigst. Endet Plus, wird nichts Gespeichertes gelöscht.',
    unavailable: 'Käufe sind in dieser Version der App nicht möglich.',
    alreadyPlus: 'Du hast Plus.',
  },
  purchase: {
    active: 'Willkommen bei Plus',
    cancelled: 'Der Kauf wurde abgebrochen. Dein Tarif bleibt gleich.',
    refused: 'Der Store hat die Zahlung abgelehnt. Dein Tarif bleibt gleich.',
    unreachable: 'Der Store ist nicht erreichbar. Dein Tarif bleibt gleich.',
    none: 'Im Store gibt es keinen Kauf zum Wiederherstellen.',
    taken: 'Dieser Kauf gehört zu einem anderen Softpedal-Konto.',
    unconfirmed: 'Der Store hat diesen Kauf nicht bestätigt.',
    waiting:
      'Dein Kauf geht nicht verloren. Plus beginnt, sobald Softpedal ihn bestätigen kann. Du musst nicht noch einmal zahlen.',
  },
  support: {
    title: 'Support',
    intro:
      'Schreib uns, was nicht geklappt hat oder was dir fehlt. Wir antworten an {{email}}.',
    priority: 'Vorrang',
    priorityNotice: 'Mit Plus wird deine Nachricht als vorrangig markiert.',
    attachLog: 'Fehlerprotokoll anhängen',
    logHint:
      'Was auf diesem Handy zuletzt fehlschlug. Es enthält keine Standorte oder Nachrichten.',
    subject: 'Betreff (optional)',
    message: 'Nachricht',
    send: 'Senden',
    sent: 'Deine Nachricht wurde gesendet.',
  },
  export: {
    title: 'Meine Daten exportieren',
    detail: 'Deine Tracks, Routen, Nachrichten und Fotos in einer ZIP-Datei',
    working: 'Deine Kopie wird erstellt…',
  },
  about: {
    title: 'Über die App',
    rules: 'Community-Regeln',
    respect: {
      name: 'Sei fair',
      meaning:
        'Poste nichts Beleidigendes, Hasserfülltes, Sexuelles oder Rechtswidriges, und keinen Spam.',
    },
    privacy: {
      name: 'Behalte für dich, wo andere sind',
      meaning: 'Gib ohne Zustimmung nicht weiter, wo jemand ist oder wohnt.',
    },
    reporting: {
      name: 'Melden und blockieren',
      meaning:
        'Du kannst Nachrichten, Beiträge, Fahrten, Routen, Gruppen und Personen melden und jede Person blockieren. Was gegen diese Regeln verstößt, wird entfernt.',
    },
    road: {
      name: 'Die Straße geht vor',
      meaning:
        'Eine Route oder ein Radar kann sich irren, und ein SOS ruft keinen Rettungsdienst.',
    },
    credits: 'Kartendaten',
    licence: 'Unter der Open Database License',
  },
  signOut: {
    label: 'Abmelden',
    plain: {
      title: 'Abmelden?',
      message:
        'Dein Konto bleibt, wie es ist. Auf diesem Handy bleibt nichts davon zurück.',
      confirm: 'Abmelden',
    },
    sos: {
      title: 'Dein SOS ist noch aktiv',
      message:
        'Das Abmelden beendet es nicht, und die Alarmierten sehen nicht mehr, wo du bist.',
      confirm: 'Trotzdem abmelden',
    },
    unsentSos: {
      title: 'Dein SOS ist noch nicht raus',
      message:
        'Wenn du dich jetzt abmeldest, versucht dieses Handy nicht mehr, es zu senden.',
      confirm: 'Trotzdem abmelden',
    },
    unsentOk: {
      title: 'Dein „Alles OK“ ist noch nicht raus',
      message:
        'Wenn du dich jetzt abmeldest, bleibt dein SOS für alle Alarmierten aktiv.',
      confirm: 'Trotzdem abmelden',
    },
    riding: {
      title: 'Du zeichnest gerade eine Fahrt auf',
      message:
        'Das Abmelden beendet sie, und die Gruppe sieht dich nicht mehr.',
      confirm: 'Beenden und abmelden',
    },
    unsent: {
      title: 'Einiges ist noch nicht hochgeladen',
      message:
        'Es liegt nur auf diesem Handy und geht verloren, wenn du dich jetzt abmeldest. Du findest es in den Einstellungen unter „Uploads“.',
      confirm: 'Abmelden und verwerfen',
    },
    receipt: {
      title: 'Dein Kauf ist noch nicht bestätigt',
      message:
        'Wenn du dich jetzt abmeldest, wähle später „Kauf wiederherstellen“.',
      confirm: 'Abmelden',
    },
  },
  deletion: {
    title: 'Mein Konto löschen',
    warning: 'Das gilt sofort und lässt sich nicht rückgängig machen.',
    removedTitle: 'Was gelöscht wird',
    removed:
      'Dein Profil, deine E-Mail-Adresse, Passkeys, Einstellungen, Tracks, Solofahrten, nicht öffentlichen Routen, Schutzzonen, Notfallkontakte, Nachrichten, Beiträge, Fotos und Sprachnotizen.',
    keptTitle: 'Was bleibt',
    kept: 'Routen, die du veröffentlicht hast, und Fahrten, bei denen andere dabei sind, bleiben ihnen ohne deinen Namen erhalten. Ebenso deine Notizen zu Stopps.',
    subscription:
      'Ein Plus-Abo läuft weiter, bis du es in deinem App-Store kündigst.',
    action: 'Konto endgültig löschen',
    question: 'Das Konto von {{email}} löschen?',
    done: 'Dein Konto wurde gelöscht.',
  },
};
