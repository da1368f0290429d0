// Picks one of the rider's coming rides, and sends it to a conversation.

import {
  isOpenToChannel,
  type RideCard,
  type RideSummary,
} from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import RideRow from '../../components/rides/lists/RideRow';
import EmptyState from '../../components/states/EmptyState';
import { threadTitle } from '../../helpers/chat';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../navigation/types';
import { GOING, useListRidesInfiniteQuery } from '../../services/rides/rides';

function cardOf(ride: RideSummary): RideCard {
  const { id, title, startsAt, timeZone, state, myRsvp, route } = ride;
  return {
    id,
    title,
    startsAt,
    timeZone,
    state,
    myRsvp,
    distanceM: route?.distanceM ?? null,
    thumbnail: route?.thumbnail ?? null,
  };
}

export default function SendInviteScreen({
  navigation,
  route,
}: ScreenProps<'SendInvite'>): ReactElement {
  const { t } = useTranslation();
  const rides = useListRidesInfiniteQuery(GOING);
  const { thread } = route.params;
  const send = useSendMessage(thread);
  const confirm = useConfirm();
  const leave = useLeave();

  async function invite(ride: RideSummary): Promise<void> {
    const isSure =
      thread.kind === 'direct' ||
      isOpenToChannel(ride, thread) ||
      (await confirm({
        title: t('chat.invite.everyoneQuestion', { name: threadTitle(thread) }),
        message: t('chat.invite.everyoneWarning'),
        confirmLabel: t('chat.invite.everyone'),
        destructive: false,
      }));
    if (!isSure) return;
    leave();
    await send({
      type: 'rideInvite',
      rideId: ride.id,
      preview: { ride: cardOf(ride) },
    });
  }

  return (
    <Screen scrolls={false} title={t('chat.invite.title')}>
      <PagedList
        query={rides}
        keyOf={ride => ride.id}
        renderItem={ride => (
          <RideRow ride={ride} onPress={() => invite(ride)} />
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
