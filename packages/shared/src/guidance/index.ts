export * from './contracts';
export * from './guidance';
export {
  endDetour,
  guideAlong,
  lacksWayTo,
  NEW_GUIDE,
  setGoingHome,
  takeDetour,
  updateGuide,
  type Destination,
  type Detour,
  type Guide,
} from './guide';
export * from './guideView';
export { matchToRoute, type RouteMatch } from './matching';
export { hasLostGps } from './motion';
export * from './outlook';
export { prepareRoute, type PreparedRoute } from './preparedRoute';
