import type { Dutch } from '../languages';

export const tracks: Dutch['tracks'] = {
  times: '{{from}} tot {{to}}',
  averageSpeed: 'Gem. {{unit}}',
  power: 'Vermogen',
  climb: '{{height}} stijging',
  carried: {
    vehicle: '{{distance}} met auto of trein',
    hop: '{{distance}} zonder gps',
    leftOut: 'Telt niet mee · vanaf {{time}}',
    counted: 'Telt mee · vanaf {{time}}',
    count: 'Toch meetellen',
  },
  trim: {
    title: 'Track inkorten',
    open: 'Inkorten',
    fromT: 'Begin',
    toT: 'Einde',
    keeps: '{{distance}} houden',
    keepsNothing: 'Er blijft niets over',
    canUndo: 'Je kunt dit altijd terugdraaien.',
    done: 'Ingekort',
    undo: 'Herstellen',
  },
  makeRoute: 'Er een route van maken',
  delete: {
    ride: {
      label: 'Rit verwijderen',
      question: 'Deze rit verwijderen?',
      warning:
        'De track, foto’s en spraakmemo’s worden definitief verwijderd, net als je posts erover.',
    },
    track: {
      label: 'Mijn track verwijderen',
      question: 'Je track verwijderen?',
      warning:
        'Hij wordt definitief verwijderd, ook uit je doelen en posts. De rit en je foto’s blijven.',
    },
  },
  companions: {
    with: 'Met {{name}}',
    withMore_one: 'Met {{name}} en {{count}} ander',
    withMore_other: 'Met {{name}} en {{count}} anderen',
    allFinished: 'Iedereen is klaar',
    unfinished_one: '{{count}} is nog niet klaar',
    unfinished_other: '{{count}} zijn nog niet klaar',
  },
  album: {
    title: 'Foto’s van iedereen',
    photoBy: 'Foto van {{name}}',
    privatePhoto: 'Foto die hier niet gedeeld is',
    unshared_one: 'Je hebt er {{count}} hier niet gedeeld.',
    unshared_other: 'Je hebt er {{count}} hier niet gedeeld.',
    share: 'Delen met meefietsers',
    takeOut: 'Niet meer delen',
  },
  rider: {
    groups: 'Gedeelde groepen',
    noGroups: 'Geen gedeelde groepen',
    rides: 'Gedeelde ritten',
    noRides: 'Ritten die deze fietser in je groepen deelt, verschijnen hier.',
    earlier: 'Eerdere ritten tonen',
  },
};
