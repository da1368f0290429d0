// A group's rides, to come and past, and a way to plan one.

import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRides } from '../../../hooks/rides/useRides';
import type { RideSearch } from '../../../services/rides';
import { spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';
import Chips from '../../controls/Chips';
import PagedList from '../../lists/PagedList';
import RideRow from '../../rides/RideRow';
import EmptyState from '../../states/EmptyState';
import type { TabProps } from './TabStrip';

const TIMES = ['upcoming', 'past'] as const;

export default function RidesTab({
  group: { id: groupId },
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [when, setWhen] = useState<RideSearch['when']>('upcoming');
  return (
    <PagedList
      query={useRides({ scope: 'group', groupId, when })}
      keyOf={ride => ride.id}
      renderItem={ride => <RideRow ride={ride} />}
      header={
        <View style={styles.header}>
          <Button
            look="secondary"
            glyph={Plus}
            label={t('groups.rides.plan')}
            onPress={() => navigation.navigate('RideEditor', { groupId })}
          />
          <Chips<RideSearch['when']>
            options={TIMES.map(value => ({
              value,
              label: t(`groups.rides.${value}.label`),
            }))}
            value={when}
            onChange={setWhen}
          />
        </View>
      }
      empty={
        <EmptyState
          glyph={Bike}
          title={t(`groups.rides.${when}.empty`)}
          message={t('groups.rides.advice')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.s, marginTop: spacing.l },
});
