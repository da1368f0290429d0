// The foot of the Paywall: the store's prices and Subscribe, or why there are none.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StorePlan } from '../../../device/billing';
import type { CheckoutState } from '../../../hooks/account/useCheckout';
import Button from '../../controls/Button';
import Notice from '../../states/Notice';
import Spinner from '../../states/Spinner';
import PlanChoice from './PlanChoice';

interface CheckoutProps {
  checkout: CheckoutState;
}

export default function Checkout({ checkout }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const { plans, reload, hasPaid, step, outcome, buy } = checkout;
  const [picked, setPicked] = useState<StorePlan>();

  if (hasPaid && !step)
    return <Notice tone="accent" message={t('account.purchase.waiting')} />;
  if (plans === 'loading') return <Spinner />;
  if (plans === 'unreachable')
    return (
      <Notice
        tone="danger"
        message={t('account.purchase.unreachable')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  const plan = picked ?? plans[0];
  if (!plan) return <Notice message={t('account.paywall.unavailable')} />;

  return (
    <>
      <PlanChoice plans={plans} chosen={plan} onChoose={setPicked} />
      {outcome && (
        <Notice
          tone={outcome === 'cancelled' ? 'quiet' : 'danger'}
          message={t(`account.purchase.${outcome}`)}
        />
      )}
      <Button
        label={t('account.paywall.subscribe')}
        busy={step === 'buying'}
        disabled={step !== null}
        onPress={() => buy(plan.id)}
      />
    </>
  );
}
