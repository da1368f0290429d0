import type { German } from '../languages';

export const names: German['names'] = {
  firstChannel: 'allgemein',
  formerRider: 'Ehemaliges Mitglied',
  ride: 'Gruppenfahrt',
  importedRide: 'Importierte Fahrt',
  stops: {
    cafe: 'Café',
    restaurant: 'Restaurant',
    water: 'Trinkwasser',
    bikeShop: 'Radladen',
    rest: 'Rastplatz',
  },
};
