import type { Dutch } from '../languages';

export const common: Dutch['common'] = {
  add: 'Toevoegen',
  back: 'Terug',
  backToTop: 'Naar boven',
  cancel: 'Annuleren',
  close: 'Sluiten',
  delete: 'Verwijderen',
  done: 'Klaar',
  loading: 'Laden',
  map: 'Kaart',
  mapCredit: 'Routes en plekken © OpenStreetMap-bijdragers',
  more: 'Meer',
  myLocation: 'Mijn locatie',
  noLocation: 'Je positie is onbekend.',
  offline: 'Je bent offline',
  savingLocally: 'Offline – wordt lokaal bewaard',
  openSettings: 'Instellingen',
  remove: 'Verwijderen',
  retry: 'Opnieuw',
  save: 'Opslaan',
  discard: {
    title: 'Je wijzigingen weggooien?',
    message: 'Ze zijn niet opgeslagen.',
    confirm: 'Weggooien',
    cancel: 'Verder bewerken',
  },
  tabs: {
    home: 'Home',
    rides: 'Ritten',
    routes: 'Routes',
    coffee: 'Koffie',
    groups: 'Groepen',
    chat: 'Chat',
  },
};

export const units: Dutch['units'] = {
  km: 'km',
  mi: 'mi',
  m: 'm',
  ft: 'ft',
  kmPerHour: 'km/u',
  miPerHour: 'mph',
  megabytes: 'MB',
  gigabytes: 'GB',
  minutes: '{{minutes}}\u00a0min',
  hoursAndMinutes: '{{hours}}\u00a0u\u00a0{{minutes}}',
};

export const validation: Dutch['validation'] = {
  badCharacter: 'Hier staat een teken in dat niet kan worden opgeslagen.',
  bandBackwards: 'De maximumsnelheid moet hoger zijn dan de minimumsnelheid.',
  bandNameTaken: 'Een andere klasse heet al zo.',
  bandsOverlap: 'Deze klasse overlapt met een andere.',
  emptyPost: 'Voeg een foto of een paar woorden toe.',
  code: 'Vul de zes cijfers uit de e-mail in.',
  email: 'Vul een e-mailadres in, zoals naam@example.org.',
  invalid: 'Controleer dit en probeer het opnieuw.',
  inviteCode:
    'Vul de tien letters en cijfers van een uitnodiging in, of de link.',
  number: 'Vul een getal in, zoals 120 of 62,5.',
  phone: 'Vul een telefoonnummer van 7 tot 15 cijfers in.',
  required: 'Vul dit in.',
  tooLarge: 'Dat getal is te hoog.',
  tooLong: 'Dat is te lang.',
  tooSmall: 'Dat getal is te laag.',
};
