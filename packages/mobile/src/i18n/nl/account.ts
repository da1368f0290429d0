import type { Dutch } from '../languages';

export const account: Dutch['account'] = {
  settings: {
    title: 'Instellingen',
    display: 'Weergave',
    safety: 'Veiligheid en privacy',
    phone: 'Deze telefoon',
    account: 'Account',
    help: 'Hulp',
    zones: 'Privézones',
    zoneCount_zero: 'Verberg je positie bij huis of werk',
    zoneCount_one: '{{count}} zone',
    zoneCount_other: '{{count}} zones',
    contacts: 'Noodcontacten',
    contactCount_zero: 'Wie je SOS krijgt',
    contactCount_one: '{{count}} contact',
    contactCount_other: '{{count}} contacten',
    sensorCount_zero: 'Radar en vermogensmeter',
    sensorCount_one: '{{count}} sensor gekoppeld',
    sensorCount_other: '{{count}} sensoren gekoppeld',
    uploads: 'Uploads',
    uploadsWhileRiding: 'De rest van je rit wordt geüpload als je klaar bent',
    uploadCount_zero: 'Alles is geüpload',
    uploadCount_one: '{{count}} nog niet verstuurd',
    uploadCount_other: '{{count}} nog niet verstuurd',
  },
  profile: {
    title: 'Profiel bewerken',
    removePhoto: 'Foto verwijderen',
    signedInAs:
      'Je logt in met {{email}}. Andere fietsers zien dit adres nooit.',
  },
  language: 'Taal',
  style: {
    title: 'Thema',
    system: 'Zoals de telefoon',
    light: 'Licht',
    dark: 'Donker',
  },
  sharing: {
    title: 'Live delen',
    intro:
      'Tenzij je een SOS of een volglink stuurt, zien alleen fietsers op dezelfde rit je. In een privézone ziet niemand je.',
    everyone: {
      name: 'Iedereen op de rit',
      meaning:
        'Ze zien je positie en snelheid. Volgers zien wat je hun hebt toegestaan.',
    },
    group: {
      name: 'Mijn groepen',
      meaning:
        'Wie met jou in een groep zit, ziet je positie en snelheid. Volgers zien wat je hun hebt toegestaan.',
    },
    followers: {
      name: 'Alleen volgers',
      meaning:
        'Elke volger ziet wat je hebt toegestaan. Anderen zien ‘Deelt niet’.',
    },
    none: {
      name: 'Niemand',
      meaning: 'Iedereen ziet ‘Deelt niet’, tenzij je een SOS stuurt.',
    },
  },
  alerts: {
    title: 'Meldingen',
    off: 'Uitgezet op deze telefoon',
    offNotice:
      'Meldingen staan uit op deze telefoon. Je ziet er dus geen, ook geen SOS.',
    turnOn: 'Aanzetten',
    sosAlways:
      'SOS-meldingen kun je niet uitzetten. Eén chat demp je in die chat zelf.',
    rideReminders: {
      name: 'Herinneringen',
      meaning: 'Voor een rit waar je aan meedoet',
    },
    rideChanges: {
      name: 'Gewijzigde ritten',
      meaning: 'Een andere tijd, plek of route, of een afgelasting',
    },
    rideMail: {
      name: 'E-mail als vangnet',
      meaning: 'Als de app een afgelasting, verplaatsing of vrije plek mist',
    },
    invitations: {
      name: 'Uitnodigingen',
      meaning: 'Als je voor een rit wordt uitgenodigd',
    },
    followRequests: {
      name: 'Volgverzoeken',
      meaning: 'Als iemand je wil volgen',
    },
    messages: { name: 'Berichten', meaning: 'Privé-, groeps- en ritchats' },
    crewStarting: {
      name: 'Groep vertrekt',
      meaning: 'Als je groep begint te fietsen',
    },
    offTheBack: {
      name: 'Gelost',
      meaning: 'Als iemand ver achter de groep raakt',
    },
  },
  passkeys: {
    title: 'Passkeys',
    intro:
      'Log in met je gezicht, vingerafdruk of schermvergrendeling, zonder op een code te wachten.',
    empty: 'Nog geen passkeys',
    unnamed: 'Passkey',
    addedOn: 'Toegevoegd op {{date}}',
    usedOn: 'Laatst gebruikt op {{date}}',
    add: 'Passkey toevoegen',
    added: 'Passkey toegevoegd',
    unsupported: 'Deze telefoon kan geen passkeys maken.',
    notMade:
      'De telefoon heeft geen passkey gemaakt. Misschien is er al een voor dit account.',
    notFound:
      'Deze telefoon heeft geen passkey voor Softpedal. Log in via e-mail.',
    signIn: 'Inloggen met passkey',
    remove: {
      label: '{{name}} verwijderen',
      title: 'Deze passkey verwijderen?',
      message:
        'Je kunt er niet meer mee inloggen. Een code per e-mail werkt altijd.',
    },
  },
  tiers: { free: 'Gratis', plus: 'Plus' },
  allowances: {
    rides: 'Ritten',
    routes: 'Opgeslagen routes',
    storageBytes: 'Foto’s en spraakmemo’s',
    unlimited: 'Onbeperkt',
    usedOf: '{{used}} van {{limit}}',
  },
  subscription: {
    title: 'Abonnement',
    yourPlan: 'Je abonnement',
    usage: 'Gebruik',
    getPlus: 'Neem Plus',
    manage: 'Wijzigen of opzeggen doe je bij de abonnementen in je appstore.',
    standing: {
      free: 'Live volgen, SOS en chat zijn gratis.',
      lapsed: 'Plus is afgelopen. Alles wat je hebt opgeslagen, is er nog.',
      renews: 'Wordt verlengd op {{date}}.',
      ends: 'Loopt tot {{date}}.',
      pastDue:
        'De laatste betaling is mislukt. Werk je betaalwijze bij in je appstore om Plus te houden.',
    },
  },
  storage: {
    title: 'Ruimte vrijmaken',
    detail: 'Bekijk en verwijder je foto’s en spraakmemo’s',
    empty: 'Geen foto’s of spraakmemo’s',
    emptyMessage:
      'Wat je uploadt bij ritten, in groepen en in chats, staat hier.',
    photo: 'Foto',
    voice: 'Spraakmemo',
    delete: {
      photo: 'Foto van {{date}} verwijderen',
      voice: 'Spraakmemo van {{date}} verwijderen',
      title: 'Definitief verwijderen?',
      message:
        'Het bestand verdwijnt ook uit de ritten, posts en chats waar het in staat.',
    },
  },
  paywall: {
    title: 'Softpedal Plus',
    intro: 'Ruimte voor elke rit, route en foto.',
    met: {
      rides:
        'Je hebt alle {{limit}} ritten van het gratis abonnement gebruikt.',
      routes:
        'Je hebt alle {{limit}} routes van het gratis abonnement opgeslagen.',
      storageBytes: 'Je {{limit}} voor foto’s en spraakmemo’s is vol.',
    },
    prioritySupport: 'Support met voorrang',
    earlyAccess: 'Nieuwe functies als eerste',
    included: 'Inbegrepen',
    notIncluded: 'Niet inbegrepen',
    comparison: '{{feature}}. Gratis: {{free}}. Plus: {{plus}}.',
    period: { month: 'Maandelijks', year: 'Jaarlijks' },
    price: { month: '{{price}} per maand', year: '{{price}} per jaar' },
    subscribe: 'Abonneren',
    restore: 'Aankoop herstellen',
    terms:
      'Het loopt door tot je het opzegt in je appstore. Als Plus stopt, blijft alles bewaard wat je hebt opgeslagen.',
    unavailable: 'Aankopen zijn niet beschikbaar in deze versie van de app.',
    alreadyPlus: 'Je hebt Plus.',
  },
  purchase: {
    active: 'Welkom bij Plus',
    cancelled: 'De aankoop is geannuleerd. Je abonnement blijft hetzelfde.',
    refused:
      'De store heeft de betaling geweigerd. Je abonnement blijft hetzelfde.',
    unreachable: 'De store is niet bereikbaar. Je abonnement blijft hetzelfde.',
    none: 'De store heeft geen aankoop om te herstellen.',
    taken: 'Deze aankoop hoort bij een ander Softpedal-account.',
    unconfirmed: 'De store heeft deze aankoop niet bevestigd.',
    waiting:
      'Je aankoop is veilig. Plus begint zodra Softpedal die kan bevestigen, en je hoeft niet opnieuw te betalen.',
  },
  support: {
    title: 'Support',
    intro: 'Vertel wat er misging of wat je mist. We antwoorden via {{email}}.',
    priority: 'Voorrang',
    priorityNotice: 'Met Plus krijgt je bericht voorrang.',
    attachLog: 'Foutenlogboek meesturen',
    logHint:
      'Wat er onlangs misging op deze telefoon. Het bevat geen locaties of berichten.',
    subject: 'Onderwerp (optioneel)',
    message: 'Bericht',
    send: 'Versturen',
    sent: 'Je bericht is verstuurd.',
  },
  export: {
    title: 'Mijn gegevens exporteren',
    detail: 'Je tracks, routes, berichten en foto’s in één zipbestand',
    working: 'Je kopie wordt gemaakt…',
  },
  about: {
    title: 'Over de app',
    rules: 'Huisregels',
    respect: {
      name: 'Hou het gezellig',
      meaning:
        'Plaats niets beledigends, haatdragends, seksueels of onwettigs, en geen spam.',
    },
    privacy: {
      name: 'Hou voor je waar anderen zijn',
      meaning: 'Geef niet zonder toestemming door waar iemand is of woont.',
    },
    reporting: {
      name: 'Melden en blokkeren',
      meaning:
        'Je kunt berichten, posts, ritten, routes, groepen en fietsers melden, en iedereen blokkeren. Wat deze regels schendt, wordt verwijderd.',
    },
    road: {
      name: 'De weg gaat voor',
      meaning:
        'Een route of radar kan het mis hebben, en een SOS belt de hulpdiensten niet.',
    },
    credits: 'Kaartgegevens',
    licence: 'Onder de Open Database License',
  },
  signOut: {
    label: 'Uitloggen',
    plain: {
      title: 'Uitloggen?',
      message:
        'Je account blijft zoals het is. Op deze telefoon blijft er niets van achter.',
      confirm: 'Uitloggen',
    },
    sos: {
      title: 'Je SOS staat nog aan',
      message:
        'Uitloggen beëindigt je SOS niet, en wie gealarmeerd is, ziet niet meer waar je bent.',
      confirm: 'Toch uitloggen',
    },
    unsentSos: {
      title: 'Je SOS is nog niet verstuurd',
      message:
        'Als je nu uitlogt, probeert deze telefoon het niet meer te versturen.',
      confirm: 'Toch uitloggen',
    },
    unsentOk: {
      title: 'Je ‘Alles oké’ is nog niet verstuurd',
      message:
        'Als je nu uitlogt, blijft je SOS aan voor iedereen die gealarmeerd is.',
      confirm: 'Toch uitloggen',
    },
    riding: {
      title: 'Je neemt een rit op',
      message: 'Als je uitlogt, eindigt de rit en ziet de groep je niet meer.',
      confirm: 'Beëindigen en uitloggen',
    },
    unsent: {
      title: 'Nog niet alles is geüpload',
      message:
        'Het staat alleen op deze telefoon en gaat verloren als je nu uitlogt. Je vindt het in Instellingen onder ‘Uploads’.',
      confirm: 'Uitloggen en weggooien',
    },
    receipt: {
      title: 'Je aankoop is nog niet bevestigd',
      message: 'Als je nu uitlogt, kies dan later ‘Aankoop herstellen’.',
      confirm: 'Uitloggen',
    },
  },
  deletion: {
    title: 'Mijn account verwijderen',
    warning: 'Dit gaat meteen in en kan niet ongedaan worden gemaakt.',
    removedTitle: 'Wat wordt verwijderd',
    removed:
      'Je profiel, e-mailadres, passkeys, instellingen, tracks, soloritten, niet-openbare routes, privézones, noodcontacten, berichten, posts, foto’s en spraakmemo’s.',
    keptTitle: 'Wat blijft',
    kept: 'Routes die je hebt gepubliceerd en ritten waar anderen aan meedoen, blijven voor hen bestaan zonder je naam. Je notities over stops ook.',
    subscription:
      'Een Plus-abonnement loopt door tot je het opzegt in je appstore.',
    action: 'Definitief verwijderen',
    question: 'Het account van {{email}} verwijderen?',
    done: 'Je account is verwijderd.',
  },
};
