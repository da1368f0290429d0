// Picks one of the rider's coming rides, and sends it to a conversation.

import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import RideRow from '../../components/rides/RideRow';
import EmptyState from '../../components/states/EmptyState';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import type { ScreenProps } from '../../navigation/types';
import { GOING, useListRidesInfiniteQuery } from '../../services/rides';

export default function SendInviteScreen({
  navigation,
  route,
}: ScreenProps<'SendInvite'>): ReactElement {
  const { t } = useTranslation();
  const rides = useListRidesInfiniteQuery(GOING);
  const send = useSendMessage(route.params.channelId);

  function invite(rideId: string): void {
    send({ type: 'rideInvite', rideId });
    navigation.goBack();
  }

  return (
    <Screen scrolls={false} title={t('chat.invite.title')}>
      <PagedList
        query={rides}
        keyOf={ride => ride.id}
        renderItem={ride => (
          <RideRow ride={ride} onPress={() => invite(ride.id)} />
        )}
        empty={
          <EmptyState
            glyph={Bike}
            title={t('chat.invite.none')}
            action={{
              label: t('chat.invite.plan'),
              onPress: () => navigation.navigate('RideEditor', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
