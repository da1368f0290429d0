// Words an amount of what a plan limits: a count, a size, or no limit at all.

import { useTranslation } from 'react-i18next';
import type { Allowance } from '../../helpers/plans';
import { useFormat } from '../useFormat';

export function useAllowanceText(): (
  allowance: Allowance,
  amount: number
) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (allowance, amount) => {
    if (amount === Infinity) return t('account.allowances.unlimited');
    return allowance === 'storageBytes'
      ? format.bytes(amount)
      : format.number(amount);
  };
}
