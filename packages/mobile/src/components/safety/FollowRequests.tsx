// The follow requests that wait for an answer. With none, it draws nothing.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { itemsOf } from '../../services/query';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';
import { radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Avatar from '../basics/Avatar';
import SectionHeader from '../basics/SectionHeader';
import Touchable from '../controls/Touchable';
import NextPageButton from '../lists/NextPageButton';
import RequestButtons from './RequestButtons';

export default function FollowRequests(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const query = useListRidersInfiniteQuery({ list: 'requests' });
  const riders = itemsOf(query);
  if (riders.length === 0) return null;

  return (
    <View style={styles.list}>
      <SectionHeader title={t('safety.profile.requests')} />
      {riders.map(rider => (
        <View
          key={rider.id}
          style={[styles.card, { borderColor: colors.hairline }]}
        >
          <Touchable
            onPress={() => navigation.navigate('Rider', { userId: rider.id })}
            style={styles.rider}
          >
            <Avatar {...rider} />
            <AppText variant="strong" numberOfLines={2} style={styles.name}>
              {rider.displayName}
            </AppText>
          </Touchable>
          <RequestButtons rider={rider} />
        </View>
      ))}
      <NextPageButton query={query} label={t('safety.profile.moreRequests')} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
  card: {
    gap: spacing.m,
    padding: spacing.m,
    borderWidth: 1,
    borderRadius: radius.l,
  },
  rider: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  name: { flex: 1 },
});
