/** For what no rider has named. */
export const names = {
  firstChannel: 'general',
  formerRider: 'Former rider',
  ride: 'Group ride',
  importedRide: 'Imported ride',
  stops: {
    cafe: 'Café',
    restaurant: 'Restaurant',
    water: 'Drinking water',
    bikeShop: 'Bike shop',
    rest: 'Rest stop',
  },
};
