export * from './contracts';
export * from './guidance';
export {
  guideAlong,
  lacksWayTo,
  NEW_GUIDE,
  takeDetour,
  updateGuide,
  type Destination,
  type Detour,
  type Guide,
} from './guide';
export { matchToRoute, type RouteMatch } from './matching';
export { hasLostGps, restedMs } from './motion';
export * from './outlook';
export { prepareRoute, type PreparedRoute } from './preparedRoute';
