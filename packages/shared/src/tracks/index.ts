export { HOP, isCarried, watchCarried, type CarriedWatch } from './carried';
export * from './contracts';
export * from './edits';
export {
  filterFix,
  isReachable,
  kmhBetween,
  NEW_FIX_FILTER,
  type FixFilter,
  type TimedPoint,
} from './fixes';
export type { TotalsSoFar } from './odometer';
export * from './runningTotals';
export {
  cleanSamples,
  thinSamples,
  trackLines,
  visibleSamples,
} from './samples';
export * from './slots';
export * from './stillness';
export * from './totals';
