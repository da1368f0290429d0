import type { Dutch } from '../languages';

export const attendance: Dutch['attendance'] = {
  answers: {
    going: 'Ik ga mee',
    waitlisted: 'Op de wachtlijst',
  },
  full: 'Vol',
  noPlaceYet:
    'Je staat op de wachtlijst en ziet de groep pas als je een plek krijgt.',
  places_one: '{{count}} plek',
  places_other: '{{count}} plekken',
  waiting_one: '{{count}} wacht',
  waiting_other: '{{count}} wachten',
  goingOf: '{{going}} van {{places}} bezet',
  noPlace:
    'Je hebt geen plek op deze rit, dus jullie zien elkaar niet. Je opname loopt door.',
  startWhenFull:
    'Deze rit is vol. De anderen zien je pas als je een plek hebt.',
  nobodyNew: 'Er is niemand nieuw uitgenodigd.',
  myPosition: 'Je bent nummer {{position}} op de wachtlijst.',
  placeElsewhere: 'Je rijdt mee met {{name}}. Een plek hier vervangt die plek.',
  stillComing: 'Nieuwe datum: {{when}}. Ga je nog mee?',
  leads_one: '{{names}} leidt',
  leads_other: '{{names}} leiden',
  atTheBack: 'Achteraan: {{names}}',
  needsLeader: 'Zoekt leider',
  volunteer: 'Ik leid',
  nameLeader: 'Leider aanwijzen',
  options: 'Opties voor {{name}}',
  letIn: 'Plek geven',
  make: {
    leader: 'Leider maken',
    backMarker: 'Hekkensluiter maken',
  },
  endRole: 'Rol intrekken',
  stepDown: {
    action: 'Rol neerleggen',
    title: 'Je rol neerleggen?',
    message: 'Met je plek geef je op deze datum ook je rol op.',
  },
  early: {
    title: 'Deze rit is pas op {{when}}',
    leader:
      'Als je nu start, krijgen de anderen bericht, en met ‘Einde’ kun je de rit voor iedereen beëindigen.',
    rider:
      'Wil je nu fietsen, neem dan een solorit op. Je antwoord op deze rit blijft staan.',
    routeSolo: 'Route solo rijden',
    startNow: 'Nu starten',
  },
  contacts: {
    title: 'Contacten voor ritleiders',
    on: 'Zichtbaar tijdens een rit',
    off: 'Niet zichtbaar',
    intro:
      'De organisator, leiders en groepsbeheerders zien je nummer en één noodcontact zolang de rit bezig is, en tot 6 uur na de start als niet bekend is of je terug bent.',
    share: 'Aan leiders tonen',
    phone: 'Mijn telefoonnummer',
  },
};
