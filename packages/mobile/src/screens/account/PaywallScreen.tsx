// Compares the two plans, sells Plus, and returns to the screen it came from.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Checkout from '../../components/account/plan/Checkout';
import LimitNotice from '../../components/account/plan/LimitNotice';
import PlanComparison from '../../components/account/plan/PlanComparison';
import PrivacyLink from '../../components/account/PrivacyLink';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/states/Notice';
import { useCheckout } from '../../hooks/account/useCheckout';
import { useIsNarrow } from '../../hooks/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const checkout = useCheckout(() => {
    toast(t('account.purchase.active'));
    leave();
  });
  const { plans, step, restore } = checkout;
  const isOnSale = tier === 'free' && Array.isArray(plans) && plans.length > 0;

  return (
    <Screen
      title={t('account.paywall.title')}
      footer={
        tier === 'free' ? (
          <Checkout checkout={checkout} />
        ) : (
          <Notice
            tone="good"
            glyph={BadgeCheck}
            message={t('account.paywall.alreadyPlus')}
          />
        )
      }
    >
      {params?.allowance && <LimitNotice allowance={params.allowance} />}
      <AppText variant={isNarrow ? 'heading' : 'title'}>
        {t('account.paywall.intro')}
      </AppText>
      <PlanComparison />
      {isOnSale && (
        <>
          <AppText variant="small" color="quiet" centered>
            {t('account.paywall.terms')}
          </AppText>
          <Button
            look="text"
            label={t('account.paywall.restore')}
            busy={step === 'restoring'}
            disabled={step !== null}
            onPress={restore}
          />
        </>
      )}
      <PrivacyLink />
    </Screen>
  );
}
