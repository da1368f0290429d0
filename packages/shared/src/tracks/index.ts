export * from './contracts';
export {
  filterFix,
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
export * from './totals';
