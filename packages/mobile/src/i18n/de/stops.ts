import type { German } from '../languages';

export const stops: German['stops'] = {
  kinds: {
    cafe: 'Café',
    restaurant: 'Restaurant',
    water: 'Trinkwasser',
    bikeShop: 'Radladen',
    rest: 'Rastplatz',
  },
  filters: {
    all: 'Alle',
    cafe: 'Cafés',
    restaurant: 'Essen',
    water: 'Wasser',
    bikeShop: 'Radläden',
    rest: 'Rastplätze',
    saved: 'Gemerkt',
  },
  onRoute: 'an der Route',
  offRoute: '{{distance}} abseits',
  arrive: 'Ankunft {{time}}',
  states: { open: 'Geöffnet', closed: 'Geschlossen', unknown: 'Zeiten unklar' },
  untilTime: { open: 'Offen bis {{time}}', closed: 'Öffnet {{time}}' },
  untilDay: {
    open: 'Offen bis {{day}} {{time}}',
    closed: 'Öffnet {{day}} {{time}}',
  },
  closedAt: 'Um {{time}} zu',
  closingSoon: 'Schließt bald',
  best: 'Bester Stopp',
  good: 'Guter Stopp',
  reasons: {
    openOnArrival: 'Bei Ankunft geöffnet',
    shortDetour: 'Kurzer Umweg',
    savedByRiders_one: 'Von {{count}} Person gemerkt',
    savedByRiders_other: 'Von {{count}} Personen gemerkt',
    nearMiddle: 'Etwa auf halber Strecke',
  },
  modes: { along: 'An einer Route', near: 'In der Nähe' },
  recommended: 'Empfohlen',
  count_one: '{{count}} Stopp',
  count_other: 'Alle {{count}} Stopps',
  locate: 'Meinen Standort nutzen',
  leaving: {
    title: 'Wann fährst du los?',
    why: 'Bei einer geplanten Fahrt richten sich die Ankunftszeiten nach ihrem Start und Tempo.',
    now: 'Abfahrt jetzt',
    at: '{{day}}, {{time}}',
  },
  empty: {
    along: 'Keine solchen Stopps an dieser Route.',
    near: 'Keine solchen Stopps in deiner Nähe.',
    saved:
      'Speichere einen Stopp auf seiner Seite und nutze ihn in jeder Route.',
    noRoute: 'Wähle eine Route, um die Stopps daran zu sehen.',
    noPosition:
      'Softpedal braucht deinen Standort, um Stopps in deiner Nähe zu finden.',
  },
  page: {
    now: {
      open: 'Jetzt geöffnet',
      closed: 'Jetzt geschlossen',
      unknown: 'Öffnungszeiten unbekannt',
    },
    onArrival: {
      open: 'Geöffnet, wenn du ankommst: {{day}} um {{time}}',
      closed: 'Geschlossen, wenn du ankommst: {{day}} um {{time}}',
      unknown:
        'Du kommst am {{day}} um {{time}} an. Die Öffnungszeiten sind unbekannt.',
    },
    hours: 'Öffnungszeiten',
    span: '{{from}} – {{to}}',
    unsureSpan: 'Vielleicht {{from}} – {{to}}',
    allDay: 'Durchgehend geöffnet',
    saved: 'Gemerkt',
    call: 'Anrufen',
    openMaps: 'In Karten öffnen',
  },
  add: {
    title: 'Als Wegpunkt hinzufügen',
    draft: 'Zu meiner ungespeicherten Route',
    saved: 'Zu einer gespeicherten Route',
    new: 'Hier eine neue Route beginnen',
  },
};
