import type { Dutch } from '../languages';

export const safety: Dutch['safety'] = {
  refused: 'Een wijziging is niet opgeslagen: {{reason}}',
  heldUp:
    'Een wijziging staat nog alleen op deze telefoon. Tot de upload zien anderen hetzelfde als eerst.',
  dismiss: 'Sluiten',
  profile: {
    title: 'Profiel',
    edit: 'Profiel bewerken',
    share: 'Profiel delen',
    invitation: 'Volg {{name}} op Softpedal: {{link}}',
    requests: 'Volgverzoeken',
    moreRequests: 'Meer verzoeken tonen',
    followers: {
      tab: 'Volgers',
      empty: 'Nog geen volgers',
      hint: 'Deel je profiel met de mensen met wie je fietst. Jij bepaalt wie wat ziet.',
    },
    following: {
      tab: 'Volgend',
      empty: 'Je volgt nog niemand',
      hint: 'Volg je vrienden om ze voor ritten uit te nodigen.',
    },
    blocked: {
      tab: 'Blokkades',
      empty: 'Niemand is geblokkeerd',
      hint: 'Je kunt iemand blokkeren via diens profiel.',
    },
  },
  find: {
    title: 'Fietsers zoeken',
    search: 'Zoeken op naam',
    start: 'Met wie fiets je?',
    startHint: 'Typ een naam, of vraag om de link naar het profiel.',
    short: 'Typ verder',
    shortHint:
      'Wie geen vriend is en niet in een van je groepen zit, vind je pas met drie letters van de naam.',
    none: 'Geen fietsers gevonden',
    noneHint: 'Controleer de spelling, of vraag om de link naar het profiel.',
  },
  rider: {
    lift: 'Opheffen',
    liftTitle: 'Beperking voor {{name}} opheffen?',
    liftMessage:
      'Op een gezamenlijke rit ziet deze fietser dan evenveel van je als de anderen.',
    follow: 'Volgen',
    followBack: 'Terugvolgen',
    unfollow: 'Ontvolgen',
    unfollowTitle: '{{name}} ontvolgen?',
    unfollowMessage: 'Om weer te volgen, moet je het opnieuw vragen.',
    withdraw: 'Verzoek intrekken',
    requested: 'Aangevraagd',
    accepted: 'Volgend',
    followsYou: 'Volgt jou',
    wantsToFollow: 'Wil je volgen',
    accept: 'Accepteren',
    acceptName: '{{name}} accepteren',
    decline: 'Weigeren',
    declineName: '{{name}} weigeren',
    message: 'Bericht',
    remove: 'Volger verwijderen',
    removeTitle: '{{name}} als volger verwijderen?',
    removeMessage:
      'Op een gezamenlijke rit geldt dan je standaard voor live delen. Wat je voor deze fietser verborg, blijft verborgen.',
    block: 'Blokkeren',
    blockTitle: '{{name}} blokkeren?',
    blockMessage:
      'Jullie zien elkaar niet op ritten, kunnen elkaar niet volgen of schrijven en krijgen elkaars SOS niet. De ander hoort dit niet.',
    blocked: 'Je hebt deze fietser geblokkeerd.',
    unblock: 'Deblokkeren',
    unblockTitle: '{{name}} deblokkeren?',
    unblockMessage:
      'Deze fietser kan je weer zien op ritten waar jullie allebei aan meedoen.',
  },
  restricted: {
    title: 'Oud-volgers die minder zien',
    location: '{{name}} volgt je niet meer en ziet je locatie nog steeds niet.',
    speed: '{{name}} volgt je niet meer en ziet je snelheid nog steeds niet.',
  },
  scope: {
    title: 'Wat {{name}} kan zien',
    intro:
      'Alleen als jullie op dezelfde rit zijn, en nooit in je privézones. Je kunt dit altijd wijzigen.',
    location: 'Locatie',
    speed: 'Snelheid',
    power: 'Vermogen',
    locationHint:
      'Staat dit uit, dan blijft je locatie ook bij een SOS verborgen voor deze volger.',
    sharingOff:
      'Je deelt nu met niemand. Dit geldt dus alleen bij een SOS, of zodra je dat wijzigt in Instellingen.',
    summary: {
      nothing: 'Ziet geen live gegevens',
      location: 'Ziet je locatie',
      speed: 'Ziet je snelheid',
      power: 'Ziet je vermogen',
      locationSpeed: 'Ziet je locatie en snelheid',
      locationPower: 'Ziet je locatie en vermogen',
      speedPower: 'Ziet je snelheid en vermogen',
      everything: 'Ziet je locatie, snelheid en vermogen',
    },
  },
  zones: {
    title: 'Privézones',
    count: '{{used}} van {{most}}',
    intro:
      'In een zone ziet niemand waar je bent. Hou de kaart ingedrukt om er een toe te voegen.',
    empty: 'Nog geen zones. De meeste fietsers beginnen met hun huis.',
    swipeHint: 'Veeg een zone naar links om die te verwijderen.',
    addHere: 'Zone op mijn locatie',
    noPosition:
      'Je positie is onbekend. Hou in plaats daarvan de kaart ingedrukt.',
    radiusOf: 'Straal van {{radius}}',
    newTitle: 'Nieuwe zone',
    name: 'Naam',
    firstName: 'Thuis',
    radius: 'Straal',
    chosenPlace: 'De plek om te verbergen',
    whyShifted:
      'De cirkel is expres verschoven, zodat het midden je voordeur niet verraadt.',
    save: 'Zone opslaan',
    saved: 'Je bent nu verborgen in ‘{{name}}’.',
    waiting:
      '‘{{name}}’ is op deze telefoon bewaard. Tot de upload zien anderen misschien nog waar je was.',
    deleteName: '{{name}} verwijderen',
    deleteTitle: '‘{{name}}’ verwijderen?',
    deleteMessage: 'Fietsers met wie je deelt, zien je daar voortaan.',
  },
  warning: {
    title: 'In je privézone',
    point: 'Deze plek ligt in ‘{{name}}’. Anderen zien precies waar die is.',
    line: 'Deze route komt in ‘{{name}}’. Anderen zien hem helemaal, ook waar hij begint en eindigt.',
    uncheckedTitle: 'Je privézones zijn niet geladen',
    unchecked:
      'Dit ligt misschien in een van je zones, en anderen zullen het zien.',
    confirm: 'Toch delen',
  },
  contacts: {
    title: 'Noodcontacten',
    intro:
      'Als je een SOS stuurt, opent je telefoon een sms aan deze mensen met je positie en een link om je live te volgen. Ze hebben geen app nodig.',
    empty: 'Nog geen noodcontacten',
    emptyHint:
      'Voeg iemand toe die het moet weten als je een SOS stuurt. Een app of account is niet nodig.',
    add: 'Contact toevoegen',
    edit: 'Contact bewerken',
    name: 'Naam',
    phone: 'Telefoonnummer',
    phoneHint: 'Met de landcode werkt het ook in het buitenland.',
    notify: 'Waarschuwen bij SOS',
    notifyHint: 'Krijgt een link naar je live positie.',
    alerted: 'SOS aan',
    notAlerted: 'SOS uit',
    nobodyAlerted:
      'Geen van je contacten wordt gewaarschuwd als je een SOS stuurt.',
    delete: 'Contact verwijderen',
    deleteTitle: '{{name}} verwijderen?',
    deleteMessage: 'Dit contact krijgt geen link meer als je een SOS stuurt.',
  },
  sos: {
    button: 'SOS',
    send: 'SOS sturen',
    holdHint: 'Hou 2 seconden ingedrukt om een SOS te sturen.',
    keepHolding: 'Blijf drukken om een SOS te sturen',
    letGo: 'Laat los om te annuleren.',
    notSent: 'Nog niet verstuurd',
    sent: 'SOS verstuurd',
    unseen: 'SOS nog niet gezien',
    trying: 'We blijven proberen je SOS te versturen.',
    waiting:
      'Je SOS gaat weg zodra er verbinding is. Bellen of een sms lukt misschien nu al.',
    refused:
      'De server heeft je SOS niet aangenomen, dus niemand is gewaarschuwd. Bel of sms om hulp.',
    ridersAlerted_zero: 'Er is geen andere fietser gewaarschuwd.',
    ridersAlerted_one: '{{count}} fietser is gewaarschuwd.',
    ridersAlerted_other: '{{count}} fietsers zijn gewaarschuwd.',
    contactsOnly: 'SOS alleen naar contacten',
    contactsOnlyHint: 'Je hoort niet meer bij de rit.',
    offRide:
      'Je hoort niet meer bij deze rit, dus de anderen zien je SOS niet.',
    earlier: 'Je eerdere SOS staat nog aan',
    earlierHint: 'Het is niet naar deze rit gestuurd.',
    noRiderYet:
      'Nog niemand op de rit heeft het gezien. Misschien is hun app gesloten.',
    unreached_one: '{{count}} ander heeft het nog niet ontvangen.',
    unreached_other: '{{count}} anderen hebben het nog niet ontvangen.',
    arrived: 'Je SOS staat nu aan',
    seeReach: 'Open Softpedal om te zien wie is gewaarschuwd.',
    sharedOpened: 'Een contact opende de link om {{time}}',
    linksOpened_one: '{{count}} contact heeft je link geopend.',
    linksOpened_other: '{{count}} contacten hebben je link geopend.',
    linksReady: 'Open Softpedal om je contacten de live link te sms’en.',
    reachOut: 'Tik om te bellen of te sms’en voor hulp.',
    noContacts: 'Je hebt geen noodcontacten, dus niemand krijgt een link.',
    noPosition: {
      notRiding:
        'Je neemt deze rit niet op, dus niemand ziet waar je bent. Geef het door per sms of telefoon.',
      noFix:
        'Je telefoon heeft nog geen positie. Geef per sms of telefoon door waar je bent.',
      inZone:
        'Je bent in een privézone, dus je positie is verborgen. Die staat alleen in je eigen sms.',
      held: 'Je positie blijft op deze telefoon tot je privacyinstellingen gelijklopen met de server. In je eigen sms staat die wel.',
    },
    inDanger: 'Is er iemand in gevaar?',
    notEmergencyServices: 'Softpedal belt de hulpdiensten niet.',
    call: 'Bellen',
    callName: '{{name}} bellen',
    callFailed: 'Het gesprek kon niet worden gestart. Bel zelf {{phone}}.',
    textName: 'Sms aan {{name}}',
    textLink: 'Live link sms’en',
    textPosition: 'Positie sms’en',
    textFailed: 'De sms kon niet worden geopend. Bel in plaats daarvan.',
    notAlerted: 'Krijgt geen link',
    noLink: 'Nog geen link',
    notOpened: 'Link nog niet geopend',
    opened: 'Link geopend om {{time}}',
    clear: 'Alles oké',
    staysOn: 'Je SOS blijft actief tot je het beëindigt.',
    clearTitle: 'Is alles oké?',
    clearMessage: 'Je SOS stopt voor iedereen die is gewaarschuwd.',
    clearConfirm: 'SOS beëindigen',
    clearing: 'Je ‘Alles oké’ is nog niet verstuurd. We blijven het proberen.',
    stillOn: 'Je SOS staat nog aan',
    leaveRide:
      'Hiermee verlaat je de rit, en ziet niemand daar nog je SOS of waar je bent. De links van je contacten blijven werken.',
    leaveAnyway: 'Toch verlaten',
    deleteAccount:
      'Als je je account verwijdert, stopt het zonder dat iemand hoort dat alles oké is. De links van je contacten werken niet meer, en dit kan niet ongedaan worden gemaakt.',
    endsSharedLink:
      'Je SOS staat aan. Als je dit contact verwijdert, uitzet of het nummer wijzigt, vervalt de link die je iedereen stuurde. Sms de anderen opnieuw.',
    finish: {
      sent: 'Als je de rit beëindigt, ziet wie komt helpen niet meer waar je bent.',
      unsent:
        'Het is nog niet verstuurd en zou na het beëindigen zonder je positie aankomen.',
      ok: 'Alles oké: einde SOS en rit',
      keepOn: 'Einde rit, SOS blijft aan',
      stay: 'Positie blijven delen',
    },
    other: {
      title: 'SOS van {{name}}',
      hint: 'Tik om de live kaart te openen.',
      removal:
        '{{name}} heeft een SOS aanstaan. Na het verwijderen ziet niemand op de rit meer waar diegene is.',
    },
  },
  text: {
    help: 'SOS van {{name}}: ik ben aan het fietsen en heb hulp nodig.',
    position: 'Mijn positie om {{time}}: {{coordinates}}',
    noPosition: 'Mijn telefoon weet niet waar ik ben.',
    link: 'Volg me live: {{url}}',
    allClear: '{{name}} hier: alles is oké, ik heb geen hulp meer nodig.',
  },
  view: {
    unnamed: 'Een fietser',
    needsHelp: '{{name}} heeft hulp nodig',
    isOk: '{{name}} is in orde',
    alertedAt: 'SOS ontvangen op {{day}} om {{time}}',
    near: 'Bij {{address}}',
    fixAge: 'Positie van {{seconds}}\u00a0s geleden',
    oldFixAge: 'Laatst bekende positie, van {{age}} geleden',
    noPosition: {
      noFix:
        'De telefoon heeft nog geen positie gestuurd. Die verschijnt hier zodra hij binnenkomt.',
      hidden:
        'De positie is verborgen, omdat deze fietser in een eigen privézone is. Bel, of kijk of je een sms met de coördinaten hebt gekregen.',
      finished:
        'De rit is beëindigd, dus de positie wordt niet meer gedeeld. De fietser heeft niet laten weten dat alles oké is.',
      cleared:
        'De fietser heeft het SOS beëindigd, en de positie wordt niet meer gedeeld.',
    },
    openInMaps: 'Open in Kaarten',
    copy: 'Coördinaten kopiëren',
    copied: 'Coördinaten gekopieerd',
    outOfDate: 'Geen verbinding, dus dit kan verouderd zijn. Opnieuw proberen…',
    link_expired: {
      title: 'Deze link is verlopen',
      message: 'Een SOS-link werkt tot 24 uur na de rit.',
    },
    not_found: {
      title: 'Deze link werkt niet',
      message:
        'Controleer of je de hele link hebt geopend. Maak je je zorgen om de afzender, bel dan.',
    },
  },
};
