// Words an amount of what a plan limits: a count, a size, or no limit at all.

import { useTranslation } from 'react-i18next';
import type { Allowance } from '../../helpers/plans';
import { useFormat } from '../useFormat';

/** Sizes round up to this, so that a short voice note never reads as nothing. */
const SIZE_STEP_BYTES = 100_000;

export function useAllowanceText(): (
  allowance: Allowance,
  amount: number
) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (allowance, amount) => {
    if (amount === Infinity) return t('account.allowances.unlimited');
    return allowance === 'storageBytes'
      ? format.bytes(Math.ceil(amount / SIZE_STEP_BYTES) * SIZE_STEP_BYTES)
      : format.number(amount);
  };
}
