export const rides = {};
