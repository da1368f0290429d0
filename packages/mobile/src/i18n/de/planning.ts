import type { German } from '../languages';

export const planning: German['planning'] = {
  notes: 'Hinweise',
  notesExample: 'Zum Beispiel Bitte mit Schutzblechen',
  again: 'Noch einmal fahren',
  routeNotShared:
    'Die Route wird nicht übernommen, weil sie nicht mit dir geteilt ist.',
  noRoutes:
    'Unter „Routen“ kannst du eine planen, importieren oder eine Runde finden.',
  newDate: 'Neuer Termin',
  later: 'Später',
  repeat: {
    title: 'Wiederholung',
    never: 'Nie',
    weekly: 'Jede Woche',
    fortnightly: 'Alle 2 Wochen',
    hint: 'Die nächsten vier Termine sind immer geplant, mit derselben Leitung.',
    ends: 'Es kommen keine Termine mehr dazu. Die geplanten bleiben.',
  },
  paceGroups: {
    numbered: 'Gruppe {{number}}',
    count_one: '{{count}} Tempogruppe',
    count_other: '{{count}} Tempogruppen',
    add: 'Tempogruppe hinzufügen',
    remove: '{{name}} entfernen',
  },
  usualBands: {
    add: 'Übliche Tempostufen anlegen',
    social: 'Gemütlich',
    steady: 'Zügig',
    fast: 'Schnell',
  },
  places: 'Plätze',
  noLimit: 'Unbegrenzt',
  leader: {
    choose: 'Wer leitet?',
    me: 'Du',
    nobody: 'Noch niemand',
    nobodyHint: 'Bei Gruppenfahrten können sich Mitglieder melden',
  },
  scope: {
    thisDate: 'Nur dieser Termin',
    following: 'Dieser und folgende',
    whichDates: 'Für welche Termine?',
    allGroups: 'Alle Tempogruppen',
    oneGroup: 'Nur {{name}}',
    othersStay: 'Andere Termine und Tempogruppen bleiben.',
    saveTitle: 'Diese Fahrt ändern?',
    save: 'Änderungen speichern',
  },
  reason: {
    label: 'Grund (optional)',
    example: 'Zum Beispiel Glatteis',
    given: 'Grund: {{reason}}',
    changed: 'Der Plan hat sich geändert.',
  },
};
