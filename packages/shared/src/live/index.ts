export * from './detours';
export * from './liveGroup';
export { currentRollCall, type RollCall } from './rollCall';
export * from './view/liveView';
export {
  riderMarkers,
  type RiderMarker,
  type RiderMarkerKind,
} from './view/markers';
export * from './view/riderCards';
export type { RiderView } from './view/riderViews';
export type { GroupStrip } from './view/strip';
export * from './view/stripSummary';
export type { Whereabouts } from './whereabouts';
