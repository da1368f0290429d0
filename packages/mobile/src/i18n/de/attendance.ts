import type { German } from '../languages';

export const attendance: German['attendance'] = {
  answers: {
    going: 'Bin dabei',
    waitlisted: 'Auf die Warteliste',
  },
  full: 'Voll',
  noPlaceYet:
    'Du stehst auf der Warteliste und siehst die Gruppe erst, wenn du einen Platz bekommst.',
  places_one: '{{count}} Platz',
  places_other: '{{count}} Plätze',
  waiting_one: '{{count}} wartet',
  waiting_other: '{{count}} warten',
  goingOf: '{{going}} von {{places}} dabei',
  noPlace:
    'Du hast keinen Platz auf dieser Fahrt, deshalb seht ihr euch nicht. Deine Aufzeichnung läuft weiter.',
  startWhenFull:
    'Die Fahrt ist voll. Die anderen sehen dich erst, wenn du einen Platz hast.',
  nobodyNew: 'Es wurde niemand Neues eingeladen.',
  myPosition: 'Du bist Nummer {{position}} auf der Warteliste.',
  placeElsewhere: 'Du fährst mit {{name}}. Ein Platz hier ersetzt den dort.',
  stillComing: 'Neuer Termin: {{when}}. Bist du noch dabei?',
  leads_one: '{{names}} leitet',
  leads_other: '{{names}} leiten',
  atTheBack: 'Schlusslicht: {{names}}',
  needsLeader: 'Ohne Leitung',
  volunteer: 'Ich leite',
  nameLeader: 'Leitung benennen',
  options: 'Optionen für {{name}}',
  letIn: 'Platz geben',
  make: {
    leader: 'Zur Leitung machen',
    backMarker: 'Zum Schlusslicht machen',
  },
  endRole: 'Rolle entziehen',
  stepDown: {
    action: 'Rolle abgeben',
    title: 'Deine Rolle abgeben?',
    message: 'Mit deinem Platz gibst du an diesem Termin auch deine Rolle ab.',
  },
  early: {
    title: 'Diese Fahrt beginnt erst am {{when}}',
    leader:
      'Wenn du sie jetzt startest, erfahren es die anderen, und dein Beenden kann sie für alle beenden.',
    rider:
      'Willst du jetzt fahren, zeichne eine Solofahrt auf. Deine Antwort hier bleibt, wie sie ist.',
    routeSolo: 'Route solo fahren',
    startNow: 'Jetzt starten',
  },
  contacts: {
    title: 'Kontakte für die Leitung',
    on: 'Während einer Fahrt sichtbar',
    off: 'Nicht sichtbar',
    intro:
      'Wer eine Fahrt organisiert oder leitet und die Admins der Gruppe sehen deine Nummer und einen Notfallkontakt, solange sie läuft, und bis 6 Stunden nach dem Start, falls von dir eine Rückmeldung fehlt.',
    share: 'Der Leitung zeigen',
    phone: 'Meine Telefonnummer',
  },
};
