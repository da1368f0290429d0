// Compares the two plans, sells Plus, and returns to the screen it came from.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Checkout from '../../components/account/plan/Checkout';
import LimitNotice from '../../components/account/plan/LimitNotice';
import PlanComparison from '../../components/account/plan/PlanComparison';
import PrivacyLink from '../../components/account/PrivacyLink';
import AppText from '../../components/basics/AppText';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/states/Notice';
import { useLeave } from '../../hooks/useLeave';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';

export default function PaywallScreen({
  route: { params },
}: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { tier } = useMe();
  const leave = useLeave();
  const toast = useToast();

  function leaveWithPlus(): void {
    toast(t('account.purchase.active'));
    leave();
  }

  return (
    <Screen title={t('account.paywall.title')}>
      {params?.allowance && <LimitNotice allowance={params.allowance} />}
      <AppText variant="title">{t('account.paywall.intro')}</AppText>
      <PlanComparison />
      {tier === 'free' ? (
        <Checkout onActive={leaveWithPlus} />
      ) : (
        <Notice
          tone="good"
          glyph={BadgeCheck}
          message={t('account.paywall.alreadyPlus')}
        />
      )}
      <PrivacyLink />
    </Screen>
  );
}
