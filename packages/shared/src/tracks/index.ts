export { isCarried, isHop, watchCarried, type CarriedWatch } from './carried';
export * from './contracts';
export * from './edits';
export {
  filterFix,
  isDatedAhead,
  isReachable,
  kmhBetween,
  NEW_FIX_FILTER,
  type FixFilter,
  type TimedPoint,
} from './fixes';
export {
  cleanSamples,
  thinSamples,
  trackLines,
  visibleSamples,
} from './samples';
export * from './slots';
export * from './stillness';
export type { TotalsSoFar } from './totals/odometer';
export * from './totals/runningTotals';
export * from './totals/trackTotals';
