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
import { useGetSubscriptionQuery } from '../../services/subscription';

export default function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isFree = useMe().tier === 'free';
  const query = useGetSubscriptionQuery();

  return (
    <Screen
      title={t('account.subscription.title')}
      footer={
        isFree && (
          <Button
            label={t('account.subscription.getPlus')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <Loaded query={query}>
        {subscription => {
          const { tier, source, renewsAt, usage } = subscription;
          const planStatus = planStatusOf(subscription);
          return (
            <>
              <HeadlineCard
                label={t('account.subscription.yourPlan')}
                figure={t(`account.tiers.${tier}`)}
              >
                <AppText color="onFillQuiet">
                  {t(`account.subscription.standing.${planStatus}`, {
                    date: renewsAt && format.date(renewsAt),
                  })}
                </AppText>
              </HeadlineCard>
              {tier === 'plus' && source === 'store' && (
                <Notice message={t('account.subscription.manage')} />
              )}
              <View>
                <SectionHeader title={t('account.subscription.usage')} />
                {ALLOWANCES.map(allowance => (
                  <UsageBar
                    key={allowance}
                    tier={tier}
                    allowance={allowance}
                    amount={usage[allowance]}
                  />
                ))}
                <Row
                  chevron
                  glyph={Images}
                  title={t('account.storage.title')}
                  detail={t('account.storage.detail')}
                  onPress={() => navigation.navigate('Storage')}
                />
              </View>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
