// Figures and dates in the rider's language and units.

import { useRuntime } from '../context/RuntimeContext';
import type { Format } from '../helpers/format';
import { useAppSelector } from './useStore';

export function useFormat(): Format {
  return useAppSelector(useRuntime().selectFormat);
}
