import type { Dutch } from '../languages';

export const recording: Dutch['recording'] = {
  start: 'Starten',
  startSolo: 'Solorit starten',
  backToRide: 'Naar de rit',
  oneAtATime: 'Beëindig ‘{{title}}’ voordat je een andere rit start.',
  locationRefused:
    'Softpedal heeft je exacte locatie nodig om een rit op te nemen.',
  storageFull: 'Je telefoon is vol. Maak ruimte vrij om deze rit te bewaren.',
  soloTitle: {
    morning: 'Ochtendrit',
    afternoon: 'Middagrit',
    evening: 'Avondrit',
    night: 'Nachtrit',
  },
  progress: { out: 'Bezig · {{distance}}', paused: 'Pauze · {{distance}}' },
  audience: {
    everyone: 'Fietsers op deze rit zien waar je bent.',
    followers:
      'Op deze rit zien alleen volgers met jouw toestemming waar je bent.',
    group:
      'Op deze rit zien leden van je groepen en volgers met jouw toestemming waar je bent.',
    none: 'Niemand ziet waar je bent, tenzij je een SOS stuurt.',
  },
  needs: {
    location: {
      title: 'Exacte locatie',
      reason:
        'Neemt je track op. Alleen fietsers op dezelfde rit en mensen met je link zien je, en nooit in je privézones.',
    },
    background: {
      title: 'Locatie altijd toestaan',
      reason:
        'Blijft op de achtergrond opnemen en delen, met het scherm uit. Dat stopt als je de rit beëindigt.',
    },
    notifications: {
      title: 'Meldingen',
      reason:
        'Herinneren je aan pauzeren of beëindigen, en waarschuwen je bij een SOS.',
    },
  },
  ask: {
    permissions: { title: 'Voor je eerste rit', proceed: 'Doorgaan' },
    screenOn: {
      title: 'Laat het scherm aan',
      message:
        'Softpedal mag je locatie niet op de achtergrond gebruiken, dus je rit wordt alleen opgenomen zolang de app in beeld is. Wil je de telefoon in je achterzak, sta locatie dan altijd toe.',
      remedy: 'Instellingen',
      proceed: 'Toch starten',
    },
    zone: {
      title: 'Vertrek je van huis?',
      message:
        'Iedereen kan meedoen aan een openbare rit en mogelijk zien waar je vertrekt. Een privézone verbergt je zolang je hier in de buurt bent.',
      remedy: 'Hier een zone toevoegen',
      proceed: 'Toch starten',
    },
  },
  service: 'Je rit wordt opgenomen.',
  closed: {
    title: 'Je rit is beëindigd',
    body: 'De opname liep nog. Wat je hebt gefietst, blijft bewaard.',
  },
  reminders: {
    noGps: 'Geen gps, dus er wordt niets opgenomen.',
    carried: {
      title: 'Je rit beëindigen?',
      body: 'Je lijkt in een auto of trein te zitten. Dat telt niet mee, en niemand ziet waar je bent.',
    },
    pause: { title: 'Je rit pauzeren?', body: 'Je staat al 3 minuten stil.' },
    finish: {
      title: 'Je rit beëindigen?',
      body: 'Je staat al 15 minuten stil.',
    },
    resume: {
      title: 'Je rit hervatten?',
      body: 'Je fietst weer, maar je rit staat nog op pauze.',
    },
  },
  uploads: {
    title: 'Uploads',
    view: 'Bekijken',
    recent: 'Onlangs geüpload',
    waiting_one: 'Er wacht {{count}} upload.',
    waiting_other: 'Er wachten {{count}} uploads.',
    failed_one: '{{count}} upload is mislukt.',
    failed_other: '{{count}} uploads zijn mislukt.',
    privacyFailed:
      'Een privacywijziging is geweigerd. Je positie blijft op deze telefoon tot je de wijziging opnieuw probeert of weggooit.',
    emptyTitle: 'Alles is geüpload',
    emptyMessage: 'Wat je zonder bereik opneemt of schrijft, wacht hier.',
    automatic: 'Wat wacht, wordt vanzelf geüpload zodra er bereik is.',
    discard: 'Weggooien',
    discardTitle: 'Deze upload weggooien?',
    discardMessage: 'Die wordt dan nooit verstuurd.',
    seePlans: 'Abonnementen',
    states: {
      queued: 'Wacht',
      uploading: 'Bezig',
      done: 'Klaar',
      failed: 'Mislukt',
    },
    kinds: {
      track: 'Track',
      regroup: 'Wachtpunt',
      sos: 'SOS',
      sosCleared: 'Einde van SOS',
      signal: 'Melding aan de groep',
      message: 'Bericht',
      reaction: 'Reactie',
      album: 'Wijziging in een album',
      photo: 'Foto',
      voice: 'Spraakmemo',
      post: 'Groepspost',
      profile: 'Profiel',
      settings: 'Instellingen',
      zone: 'Privézone',
      contact: 'Noodcontact',
      sensor: 'Sensor',
    },
  },
  summary: {
    title: 'Ritoverzicht',
    sharedRide: 'Gedeelde rit',
    name: 'Naam van de rit',
    distance: 'Afstand',
    climb: 'Stijging',
    moving: 'Rijtijd',
    startPin: 'Begin van de track',
    endPin: 'Einde van de track',
    noTrack: 'Er is geen track van deze rit.',
    hiddenPart: 'Het grijze deel ligt in een privézone. Alleen jij ziet het.',
    notSaved: 'Niet opgeslagen',
    pastLimit:
      'Je abonnement had geen ruimte voor deze rit. Zolang die niet is opgeslagen, telt hij niet mee voor je doelen.',
    saved: 'Rit opgeslagen',
    savedLocally: 'Opgeslagen op deze telefoon, nog niet geüpload',
    share: 'Delen met groep',
    exportGpx: 'GPX exporteren',
    needsUpload: 'Dit kan zodra de track is geüpload.',
    details: 'Ritdetails',
    media: 'Foto’s en spraakmemo’s',
    noMedia: 'Nog geen bij deze rit.',
    deleteMedium: {
      photo: 'Deze foto verwijderen?',
      voice: 'Deze spraakmemo verwijderen?',
    },
    addPhoto: 'Foto toevoegen',
    takePhoto: 'Foto maken',
    choosePhoto: 'Kiezen uit galerij',
  },
};
