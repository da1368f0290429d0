// The rider's plan, and how much of it is used.

import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UsageBar from '../../components/account/plan/UsageBar';
import AppText from '../../components/basics/AppText';
import HeadlineCard from '../../components/basics/HeadlineCard';
import SectionHeader from '../../components/basics/SectionHeader';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import Row from '../../components/lists/Row';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import { ALLOWANCES, planStatusOf } from '../../helpers/plans';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useGetSubscriptionQuery } from '../../services/account/subscription';

export default function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const query = useGetSubscriptionQuery();
  const subscription = query.currentData;
  const { tier } = subscription ?? me;

  return (
    <Screen
      title={t('account.subscription.title')}
      footer={
        tier === 'free' && (
          <Button
            label={t('account.subscription.getPlus')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <HeadlineCard
        label={t('account.subscription.yourPlan')}
        figure={t(`account.tiers.${tier}`)}
      >
        {subscription && (
          <AppText color="onFillQuiet">
            {t(`account.subscription.standing.${planStatusOf(subscription)}`, {
              date: subscription.renewsAt && format.date(subscription.renewsAt),
            })}
          </AppText>
        )}
      </HeadlineCard>
      {tier === 'plus' && subscription?.source === 'store' && (
        <Notice message={t('account.subscription.manage')} />
      )}
      <View>
        <SectionHeader title={t('account.subscription.usage')} />
        <Loaded query={query}>
          {({ usage }) =>
            ALLOWANCES.map(allowance => (
              <UsageBar
                key={allowance}
                tier={tier}
                allowance={allowance}
                amount={usage[allowance]}
              />
            ))
          }
        </Loaded>
        <Row
          chevron
          glyph={Images}
          title={t('account.storage.title')}
          detail={t('account.storage.detail')}
          onPress={() => navigation.navigate('Storage')}
        />
      </View>
    </Screen>
  );
}
