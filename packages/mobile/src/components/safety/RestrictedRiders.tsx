// Former followers who are still denied something. With none, it draws nothing.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAllPages } from '../../hooks/useAllPages';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';
import SectionHeader from '../basics/SectionHeader';
import RiderRow from './RiderRow';

export default function RestrictedRiders(): ReactElement | null {
  const { t } = useTranslation();
  const riders = useAllPages(
    useListRidersInfiniteQuery({ list: 'restricted' })
  );
  if (!riders?.length) return null;
  return (
    <View>
      <SectionHeader title={t('safety.restricted.title')} />
      {riders.map(rider => (
        <RiderRow key={rider.id} rider={rider} />
      ))}
    </View>
  );
}
