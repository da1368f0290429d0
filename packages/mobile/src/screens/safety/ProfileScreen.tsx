// My own profile: follow requests, followers, who I follow and who I have blocked.

import { useNavigation } from '@react-navigation/native';
import { webLink } from '@softpedal/shared';
import Ban from 'lucide-react-native/icons/ban';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import RoundButton from '../../components/controls/RoundButton';
import Segmented from '../../components/controls/Segmented';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import FollowRequests from '../../components/safety/FollowRequests';
import RestrictedRiders from '../../components/safety/RestrictedRiders';
import RiderHeading from '../../components/safety/RiderHeading';
import RiderRow from '../../components/safety/RiderRow';
import EmptyState from '../../components/states/EmptyState';
import { useDevice } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useMe';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';
import { spacing, target } from '../../theme/tokens';

const LISTS = ['followers', 'following', 'blocked'] as const;

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { network, sharing } = useDevice();
  const attempt = useAttempt();
  const me = useMe();
  const [list, setList] = useState<(typeof LISTS)[number]>('followers');
  const query = useListRidersInfiniteQuery({ list });
  const findRiders = {
    label: t('safety.find.title'),
    onPress: () => navigation.navigate('FindRiders'),
  };
  const invitation = t('safety.profile.invitation', {
    name: me.displayName,
    link: webLink(network.serverUrl, 'rider', me.id),
  });

  const header = (
    <View style={styles.header}>
      <RiderHeading rider={me} />
      <View style={styles.buttons}>
        <Button
          look="secondary"
          label={t('safety.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.button}
        />
        <Button
          look="secondary"
          label={t('safety.profile.share')}
          onPress={() => attempt(sharing.shareText(invitation))}
          style={styles.button}
        />
      </View>
      <FollowRequests />
      <RestrictedRiders />
      <Segmented
        options={LISTS.map(value => ({
          value,
          label: t(`safety.profile.${value}.tab`),
        }))}
        value={list}
        onChange={chosen => setList(chosen)}
      />
    </View>
  );

  return (
    <Screen
      title={t('safety.profile.title')}
      scrolls={false}
      actions={<RoundButton glyph={UserSearch} {...findRiders} />}
    >
      <PagedList
        query={query}
        keyOf={rider => rider.id}
        renderItem={rider => <RiderRow rider={rider} />}
        header={header}
        empty={
          <EmptyState
            glyph={list === 'blocked' ? Ban : Users}
            title={t(`safety.profile.${list}.empty`)}
            message={t(`safety.profile.${list}.hint`)}
            action={list === 'following' ? findRiders : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.l, paddingVertical: spacing.s },
  buttons: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1, minHeight: target.thumb, paddingHorizontal: spacing.s },
});
