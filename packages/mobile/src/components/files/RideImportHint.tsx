// Says how a recording will count once it is added as a ride.

import { TIER_LIMITS } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSubscriptionQuery } from '../../services/account/subscription';
import AppText from '../basics/AppText';
import Notice from '../states/Notice';

export default function RideImportHint(): ReactElement | null {
  const { t } = useTranslation();
  const plan = useGetSubscriptionQuery().currentData;
  if (!plan) return null;
  if (plan.usage.rides >= TIER_LIMITS[plan.tier].rides)
    return <Notice tone="warning" message={t('files.planFull')} />;
  return (
    <AppText variant="small" color="quiet">
      {t('files.rideHint')}
    </AppText>
  );
}
