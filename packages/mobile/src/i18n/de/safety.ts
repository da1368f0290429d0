import type { German } from '../languages';

export const safety: German['safety'] = {
  refused: 'Eine Änderung wurde nicht gespeichert: {{reason}}',
  heldUp:
    'Eine Änderung ist bisher nur auf diesem Handy. Bis zum Hochladen sehen andere dasselbe wie vorher.',
  dismiss: 'Schließen',
  profile: {
    title: 'Profil',
    edit: 'Profil bearbeiten',
    share: 'Profil teilen',
    invitation: 'Folge {{name}} auf Softpedal: {{link}}',
    requests: 'Follower-Anfragen',
    moreRequests: 'Weitere Anfragen zeigen',
    followers: {
      tab: 'Follower',
      empty: 'Noch keine Follower',
      hint: 'Teile dein Profil mit den Leuten, mit denen du fährst. Du bestimmst, wer was sieht.',
    },
    following: {
      tab: 'Gefolgt',
      empty: 'Du folgst noch niemandem',
      hint: 'Folge deinen Freunden, um sie zu Fahrten einzuladen.',
    },
    blocked: {
      tab: 'Blockiert',
      empty: 'Niemand ist blockiert',
      hint: 'Du kannst eine Person in ihrem Profil blockieren.',
    },
  },
  find: {
    title: 'Leute finden',
    search: 'Nach Namen suchen',
    start: 'Mit wem fährst du?',
    startHint:
      'Gib einen Namen ein oder lass dir den Link zum Profil schicken.',
    short: 'Tipp weiter',
    shortHint:
      'Wer weder Freund noch in einer deiner Gruppen ist, wird erst ab drei Buchstaben des Namens gefunden.',
    none: 'Niemanden gefunden',
    noneHint:
      'Prüfe die Schreibweise oder lass dir den Link zum Profil schicken.',
  },
  rider: {
    lift: 'Aufheben',
    liftTitle: 'Einschränkung für {{name}} aufheben?',
    liftMessage:
      'Auf gemeinsamen Fahrten sieht die Person dann so viel von dir wie alle anderen.',
    follow: 'Folgen',
    followBack: 'Auch folgen',
    unfollow: 'Entfolgen',
    unfollowTitle: '{{name}} nicht mehr folgen?',
    unfollowMessage: 'Um wieder zu folgen, musst du neu anfragen.',
    withdraw: 'Anfrage zurückziehen',
    requested: 'Angefragt',
    accepted: 'Du folgst',
    followsYou: 'Folgt dir',
    wantsToFollow: 'Möchte dir folgen',
    accept: 'Annehmen',
    acceptName: '{{name}} annehmen',
    decline: 'Ablehnen',
    declineName: '{{name}} ablehnen',
    message: 'Nachricht',
    remove: 'Follower entfernen',
    removeTitle: '{{name}} als Follower entfernen?',
    removeMessage:
      'Auf gemeinsamen Fahrten gilt dann deine allgemeine Live-Freigabe. Was du vor der Person verborgen hast, bleibt verborgen.',
    block: 'Blockieren',
    blockTitle: '{{name}} blockieren?',
    blockMessage:
      'Ihr seht euch nicht mehr auf Fahrten, könnt euch weder folgen noch schreiben und bekommt kein SOS voneinander. Die Person erfährt es nicht.',
    blocked: 'Du hast diese Person blockiert.',
    unblock: 'Entsperren',
    unblockTitle: '{{name}} nicht mehr blockieren?',
    unblockMessage:
      'Die Person kann dich auf gemeinsamen Fahrten wieder sehen.',
  },
  restricted: {
    title: 'Frühere Follower, die weniger sehen',
    location:
      '{{name}} folgt dir nicht mehr und sieht deinen Standort weiterhin nicht.',
    speed:
      '{{name}} folgt dir nicht mehr und sieht dein Tempo weiterhin nicht.',
  },
  scope: {
    title: 'Was {{name}} sehen kann',
    intro:
      'Nur auf gemeinsamen Fahrten, und nie in deinen Schutzzonen. Du kannst es jederzeit ändern.',
    location: 'Standort',
    speed: 'Tempo',
    power: 'Leistung',
    locationHint: 'Ist das aus, sieht die Person ihn auch bei einem SOS nicht.',
    sharingOff:
      'Du teilst gerade mit niemandem. Das gilt also nur bei einem SOS oder sobald du das in den Einstellungen änderst.',
    summary: {
      nothing: 'Sieht keine Live-Daten',
      location: 'Sieht deinen Standort',
      speed: 'Sieht dein Tempo',
      power: 'Sieht deine Leistung',
      locationSpeed: 'Sieht Standort und Tempo',
      locationPower: 'Sieht Standort und Leistung',
      speedPower: 'Sieht Tempo und Leistung',
      everything: 'Sieht Standort, Tempo und Leistung',
    },
  },
  zones: {
    title: 'Schutzzonen',
    count: '{{used}} von {{most}}',
    intro:
      'In einer Zone sieht niemand, wo du bist. Halte die Karte gedrückt, um eine anzulegen.',
    empty: 'Noch keine Zonen. Die meisten fangen mit ihrem Zuhause an.',
    swipeHint: 'Wisch eine Zone nach links, um sie zu löschen.',
    addHere: 'Zone an meinem Standort',
    noPosition:
      'Deine Position ist unbekannt. Halte stattdessen die Karte gedrückt.',
    radiusOf: '{{radius}} Radius',
    newTitle: 'Neue Zone',
    name: 'Name',
    firstName: 'Zuhause',
    radius: 'Radius',
    chosenPlace: 'Der Ort, der verborgen wird',
    whyShifted:
      'Der Kreis ist absichtlich versetzt, damit seine Mitte deine Haustür nicht verrät.',
    save: 'Zone speichern',
    saved: 'In „{{name}}“ bist du jetzt verborgen.',
    waiting:
      '„{{name}}“ ist auf diesem Handy gespeichert. Bis zum Hochladen sehen andere vielleicht noch, wo du warst.',
    deleteName: '{{name}} löschen',
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage: 'Alle, mit denen du teilst, sehen dich ab jetzt auch dort.',
  },
  warning: {
    title: 'In deiner Schutzzone',
    point: 'Dieser Ort liegt in „{{name}}“. Andere sehen genau, wo er ist.',
    line: 'Diese Route führt durch „{{name}}“. Andere sehen sie ganz, auch Start und Ziel.',
    uncheckedTitle: 'Deine Schutzzonen sind nicht geladen',
    unchecked:
      'Das liegt vielleicht in einer davon, und andere werden es sehen.',
    confirm: 'Trotzdem teilen',
  },
  contacts: {
    title: 'Notfallkontakte',
    intro:
      'Wenn du ein SOS sendest, öffnet dein Handy eine SMS an diese Personen, mit deiner Position und einem Live-Link. Sie brauchen keine App.',
    empty: 'Noch keine Notfallkontakte',
    emptyHint:
      'Füge jemanden hinzu, der von deinem SOS erfahren soll. App oder Konto sind nicht nötig.',
    add: 'Kontakt hinzufügen',
    edit: 'Kontakt bearbeiten',
    name: 'Name',
    phone: 'Telefonnummer',
    phoneHint: 'Mit Ländervorwahl klappt es auch im Ausland.',
    notify: 'Bei SOS alarmieren',
    notifyHint: 'Bekommt einen Link zu deiner Live-Position.',
    alerted: 'SOS an',
    notAlerted: 'SOS aus',
    nobodyAlerted:
      'Keiner deiner Kontakte wird alarmiert, wenn du ein SOS sendest.',
    delete: 'Kontakt löschen',
    deleteTitle: '{{name}} löschen?',
    deleteMessage: 'Die Person bekommt bei einem SOS keinen Link mehr.',
  },
  sos: {
    button: 'SOS',
    send: 'SOS senden',
    holdHint: 'Halte 2 Sekunden gedrückt, um ein SOS zu senden.',
    keepHolding: 'Für ein SOS weiter halten',
    letGo: 'Lass los, um abzubrechen.',
    notSent: 'Noch nicht gesendet',
    sent: 'SOS gesendet',
    unseen: 'SOS noch nicht gesehen',
    trying: 'Wir versuchen weiter, dein SOS zu senden.',
    waiting:
      'Dein SOS geht raus, sobald es eine Verbindung gibt. Ein Anruf oder eine SMS kommt vielleicht schon jetzt durch.',
    refused:
      'Der Server hat dein SOS nicht angenommen, niemand wurde alarmiert. Hol per Anruf oder SMS Hilfe.',
    ridersAlerted_zero: 'Niemand auf der Fahrt wurde alarmiert.',
    ridersAlerted_one: '{{count}} Person auf der Fahrt wurde alarmiert.',
    ridersAlerted_other: '{{count}} Personen auf der Fahrt wurden alarmiert.',
    contactsOnly: 'SOS nur an Kontakte',
    contactsOnlyHint: 'Du bist nicht mehr dabei.',
    offRide:
      'Du bist bei dieser Fahrt nicht mehr dabei, darum sehen die anderen dein SOS nicht.',
    earlier: 'Dein früheres SOS ist noch aktiv',
    earlierHint: 'Es ging nicht an diese Fahrt.',
    noRiderYet:
      'Auf der Fahrt hat es noch niemand gesehen. Vielleicht sind ihre Apps geschlossen.',
    unreached_one: '{{count}} weitere hat es noch nicht erreicht.',
    unreached_other: '{{count}} weitere hat es noch nicht erreicht.',
    arrived: 'Dein SOS ist jetzt aktiv',
    seeReach: 'Öffne Softpedal, um zu sehen, wer alarmiert wurde.',
    sharedOpened: 'Ein Kontakt hat den Link um {{time}} geöffnet',
    linksOpened_one: '{{count}} Kontakt hat deinen Link geöffnet.',
    linksOpened_other: '{{count}} Kontakte haben deinen Link geöffnet.',
    linksReady:
      'Öffne Softpedal, um deinen Kontakten den Live-Link per SMS zu schicken.',
    reachOut: 'Tippe für Anruf oder SMS.',
    noContacts:
      'Du hast keine Notfallkontakte, darum bekommt niemand einen Link.',
    noPosition: {
      notRiding:
        'Du zeichnest diese Fahrt nicht auf, darum sieht niemand, wo du bist. Sag es per SMS oder Anruf.',
      noFix:
        'Dein Handy hat noch keine Position. Sag per SMS oder Anruf, wo du bist.',
      inZone:
        'Du bist in einer Schutzzone, darum ist deine Position verborgen. Sie steht nur in deiner eigenen SMS.',
      held: 'Deine Position bleibt auf diesem Handy, bis deine Privatsphäre-Einstellungen mit dem Server abgeglichen sind. In deiner eigenen SMS steht sie.',
    },
    inDanger: 'Ist jemand in Gefahr?',
    notEmergencyServices: 'Softpedal ruft keinen Rettungsdienst.',
    call: 'Anrufen',
    callName: '{{name}} anrufen',
    callFailed: 'Der Anruf ließ sich nicht starten. Wähle {{phone}} selbst.',
    textName: 'SMS an {{name}}',
    textLink: 'Live-Link per SMS',
    textPosition: 'Position per SMS',
    textFailed: 'Die SMS ließ sich nicht öffnen. Ruf stattdessen an.',
    notAlerted: 'Bekommt keinen Link',
    noLink: 'Noch kein Link',
    notOpened: 'Link noch nicht geöffnet',
    opened: 'Link um {{time}} geöffnet',
    clear: 'Alles OK',
    staysOn: 'Dein SOS bleibt aktiv, bis du es beendest.',
    clearTitle: 'Geht es dir gut?',
    clearMessage: 'Dein SOS endet für alle, die alarmiert wurden.',
    clearConfirm: 'SOS beenden',
    clearing:
      'Dein „Alles OK“ ist noch nicht gesendet. Wir versuchen es weiter.',
    stillOn: 'Dein SOS ist noch aktiv',
    leaveRide:
      'Damit verlässt du die Fahrt, und dort sieht niemand mehr dein SOS oder wo du bist. Die Links deiner Kontakte funktionieren weiter.',
    leaveAnyway: 'Trotzdem verlassen',
    deleteAccount:
      'Wenn du dein Konto löschst, endet es ohne Entwarnung. Die Links deiner Kontakte funktionieren nicht mehr, und das lässt sich nicht rückgängig machen.',
    endsSharedLink:
      'Dein SOS ist aktiv. Wenn du diesen Kontakt löschst, ausschaltest oder die Nummer änderst, endet der Link aus deiner SMS an alle. Schick den anderen eine neue SMS.',
    finish: {
      sent: 'Wenn du die Fahrt beendest, sehen die Helfenden nicht mehr, wo du bist.',
      unsent:
        'Es ist noch nicht gesendet und käme nach dem Beenden ohne deine Position an.',
      ok: 'Alles OK: SOS und Fahrt beenden',
      keepOn: 'Fahrt beenden, SOS bleibt',
      stay: 'Position weiter teilen',
    },
    other: {
      title: 'SOS von {{name}}',
      hint: 'Tippe, um die Live-Karte zu öffnen.',
      removal:
        '{{name}} hat ein aktives SOS. Nach dem Entfernen sieht niemand auf der Fahrt mehr, wo die Person ist.',
    },
  },
  text: {
    help: 'SOS von {{name}}: Ich bin mit dem Rad unterwegs und brauche Hilfe.',
    position: 'Meine Position um {{time}}: {{coordinates}}',
    noPosition: 'Mein Handy weiß nicht, wo ich bin.',
    link: 'Hier siehst du mich live: {{url}}',
    allClear:
      'Hier ist {{name}}: Mir geht es gut, ich brauche keine Hilfe mehr.',
  },
  view: {
    unnamed: 'Jemand',
    needsHelp: '{{name}} braucht Hilfe',
    isOk: '{{name}} ist wohlauf',
    alertedAt: 'SOS empfangen am {{day}} um {{time}}',
    near: 'Nähe {{address}}',
    fixAge: 'Position von vor {{seconds}}\u00a0s',
    oldFixAge: 'Letzte bekannte Position, von vor {{age}}',
    noPosition: {
      noFix:
        'Das Handy hat noch keine Position gesendet. Sie erscheint hier, sobald sie ankommt.',
      hidden:
        'Die Position ist verborgen, weil die Person in einer ihrer Schutzzonen ist. Ruf sie an oder sieh nach, ob sie dir die Koordinaten per SMS geschickt hat.',
      finished:
        'Die Person hat die Fahrt beendet, darum wird ihre Position nicht mehr geteilt. Entwarnung hat sie nicht gegeben.',
      cleared:
        'Die Person hat Entwarnung gegeben, und ihre Position wird nicht mehr geteilt.',
    },
    openInMaps: 'In Karten öffnen',
    copy: 'Koordinaten kopieren',
    copied: 'Koordinaten kopiert',
    outOfDate:
      'Keine Verbindung, das ist also vielleicht nicht aktuell. Neuer Versuch…',
    link_expired: {
      title: 'Dieser Link ist abgelaufen',
      message: 'Ein SOS-Link gilt bis 24 Stunden nach der Fahrt.',
    },
    not_found: {
      title: 'Dieser Link funktioniert nicht',
      message:
        'Prüfe, ob du den ganzen Link geöffnet hast. Wenn du dir Sorgen um die Person machst, die ihn geschickt hat, ruf sie an.',
    },
  },
};
