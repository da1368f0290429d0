// Says which limit of the rider's plan was met.

import { useNavigation } from '@react-navigation/native';
import { TIER_LIMITS } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Allowance } from '../../../helpers/plans';
import { useAllowanceText } from '../../../hooks/account/useAllowanceText';
import { useMe } from '../../../hooks/useMe';
import Notice from '../../states/Notice';

interface LimitNoticeProps {
  allowance: Allowance;
}

export default function LimitNotice({
  allowance,
}: LimitNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowanceText = useAllowanceText();
  const limit = TIER_LIMITS[useMe().tier][allowance];
  if (limit === Infinity) return null;

  const freeUpSpace = {
    label: t('account.storage.title'),
    onPress: () => navigation.navigate('Storage'),
  };
  return (
    <Notice
      tone="warning"
      message={t(`account.paywall.met.${allowance}`, {
        limit: allowanceText(allowance, limit),
      })}
      action={allowance === 'storageBytes' ? freeUpSpace : undefined}
    />
  );
}
