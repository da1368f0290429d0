// Opens the Coffee tab of a rider whose next ride passes the sample stop.

import { asSinglePage } from '@softpedal/shared';
import { screen } from '@testing-library/react-native';
import { RIDE_ID, sampleRide } from '../../../../dev/testing/records/rides';
import {
  ROUTE_ID,
  sampleRoute,
  sampleStop,
  STOP_ID,
} from '../../../../dev/testing/records/routes';
import { startPlanningPhone } from '../../../../dev/testing/routeBuilder';
import { openTab, showApp } from '../../../../dev/testing/showApp';

export async function openCoffee(stopChanges = {}, options = {}) {
  const phone = await startPlanningPhone(options);
  const stop = sampleStop(stopChanges);
  const ride = sampleRide({ routeId: ROUTE_ID, route: sampleRoute() });
  phone.server.on('GET /rides', asSinglePage([ride]));
  phone.server.on(new RegExp(` /rides/${RIDE_ID}$`), ride);
  phone.server.on('GET /pois', asSinglePage([stop]));
  phone.server.on(`GET /pois/${STOP_ID}`, stop);
  await showApp(phone);
  await openTab('Coffee');
  await screen.findByText('The Old Forge');
  return phone;
}
