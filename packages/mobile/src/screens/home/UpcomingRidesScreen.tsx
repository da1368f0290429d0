// All of the rides that Home shows the first few of.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import RideList from '../../components/rides/lists/RideList';

export default function UpcomingRidesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.upcoming')} scrolls={false}>
      <RideList search={{ scope: 'forMe', when: 'upcoming' }} empty="mine" />
    </Screen>
  );
}
