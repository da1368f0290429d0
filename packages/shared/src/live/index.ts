export type { Guidance, TurnCue } from './guidance';
export * from './liveGroup';
export * from './liveView';
export type { RiderMarker, RiderMarkerKind } from './markers';
export { prepareRoute, type PreparedRoute } from './preparedRoute';
export type { RiderView } from './riderViews';
export type { RollCall } from './rollCall';
export type { Bunch, GroupStrip } from './strip';
