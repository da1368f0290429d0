import type { Dutch } from '../languages';

export const sosPage: Dutch['sosPage'] = {
  unnamed: 'Een fietser',
  title: {
    sos: '{{name}} heeft hulp nodig',
    sosCleared: '{{name}} is in orde',
  },
  push: {
    sos: 'Heeft tijdens een fietsrit op SOS gedrukt. Tik om te zien waar.',
    sosCleared: 'Heeft het SOS beëindigd.',
  },
  received:
    'Deze fietser heeft tijdens een rit op SOS gedrukt. De melding kwam {{ago}} binnen.',
  near: 'Bij {{address}}',
  fixAge: 'Positie van {{ago}}',
  oldFixAge: 'Laatst bekende positie, van {{ago}}',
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
  mapLabel: 'De wegen rond de positie, met het noorden boven',
  mapCredit: '© OpenStreetMap-bijdragers',
  openInMaps: 'Open in Kaarten',
  openInApp: 'Openen in de Softpedal-app',
  notEmergencyServices: 'Softpedal belt de hulpdiensten niet.',
  dialYourself: 'Is er mogelijk gevaar, bel dan nu het alarmnummer.',
  offline: 'Geen verbinding, dus dit kan verouderd zijn. Opnieuw proberen…',
  expiredTitle: 'Deze link is verlopen',
  expiredBody: 'Een SOS-link werkt tot 24 uur na de rit.',
  unknownTitle: 'Deze link werkt niet',
  unknownBody:
    'Controleer of je de hele link hebt geopend. Maak je je zorgen om de afzender, bel dan.',
  profileTitle: 'Samen fietsen met Softpedal',
  profileBody:
    'Een fietser heeft een profiel met je gedeeld. Open deze link op een telefoon met de Softpedal-app om het te bekijken en een volgverzoek te sturen.',
};
