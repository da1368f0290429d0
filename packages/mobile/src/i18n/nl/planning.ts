import type { Dutch } from '../languages';

export const planning: Dutch['planning'] = {
  notes: 'Opmerkingen',
  notesExample: 'Bijvoorbeeld Graag met spatborden',
  again: 'Nog eens rijden',
  routeNotShared: 'De route is weggelaten, omdat die niet met je is gedeeld.',
  noRoutes:
    'Onder Routes kun je er een maken, importeren of een rondje zoeken.',
  newDate: 'Nieuwe datum',
  later: 'Later',
  repeat: {
    title: 'Herhaling',
    never: 'Nooit',
    weekly: 'Elke week',
    fortnightly: 'Om de week',
    hint: 'De volgende vier data staan steeds gepland, met dezelfde leiders.',
    ends: 'Er komen geen data meer bij. De geplande blijven staan.',
  },
  paceGroups: {
    numbered: 'Groep {{number}}',
    count_one: '{{count}} tempogroep',
    count_other: '{{count}} tempogroepen',
    add: 'Tempogroep toevoegen',
    remove: '{{name}} verwijderen',
  },
  usualBands: {
    add: 'Gangbare klassen toevoegen',
    social: 'Rustig',
    steady: 'Vlot',
    fast: 'Snel',
  },
  places: 'Plekken',
  noLimit: 'Geen limiet',
  leader: {
    choose: 'Wie leidt?',
    me: 'Jij',
    nobody: 'Nog niemand',
    nobodyHint: 'Bij een groepsrit kunnen leden zich melden',
  },
  scope: {
    thisDate: 'Alleen deze datum',
    following: 'Deze en volgende',
    whichDates: 'Voor welke data?',
    allGroups: 'Alle tempogroepen',
    oneGroup: 'Alleen {{name}}',
    othersStay: 'Andere data en tempogroepen blijven staan.',
    saveTitle: 'Deze rit wijzigen?',
    save: 'Wijzigingen opslaan',
  },
  reason: {
    label: 'Reden (optioneel)',
    example: 'Bijvoorbeeld Gladde wegen',
    given: 'Reden: {{reason}}',
    changed: 'Het plan is gewijzigd.',
  },
};
