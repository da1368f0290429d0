// Another rider's profile.

import type { RiderProfile } from '@softpedal/shared';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InCommon from '../../components/groups/InCommon';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import ReportMenu from '../../components/reports/ReportMenu';
import RiderHeading from '../../components/safety/RiderHeading';
import RiderRelationship from '../../components/safety/RiderRelationship';
import Notice from '../../components/states/Notice';
import { useRiderActions } from '../../hooks/safety/useRiderActions';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useGetRiderQuery } from '../../services/safety/follows';
import ProfileScreen from './ProfileScreen';

const CAPTIONS = {
  requested: 'safety.rider.wantsToFollow',
  accepted: 'safety.rider.followsYou',
} as const;

function OtherRider({ rider }: { rider: RiderProfile }): ReactElement {
  const { t } = useTranslation();
  const actions = useRiderActions(rider);

  return (
    <Screen
      actions={
        <ReportMenu
          title={rider.displayName}
          target={{ kind: 'rider', targetId: rider.id }}
          items={[
            rider.theirFollow === 'accepted' && {
              glyph: UserMinus,
              label: t('safety.rider.remove'),
              onPress: actions.remove,
            },
            !rider.blocked && {
              glyph: Ban,
              label: t('safety.rider.block'),
              destructive: true,
              onPress: actions.block,
            },
          ]}
        />
      }
    >
      <RiderHeading
        rider={rider}
        caption={rider.theirFollow && t(CAPTIONS[rider.theirFollow])}
      />
      {rider.blocked ? (
        <Notice
          glyph={Ban}
          message={t('safety.rider.blocked')}
          action={{
            label: t('safety.rider.unblock'),
            onPress: actions.unblock,
          }}
        />
      ) : (
        <>
          <RiderRelationship rider={rider} actions={actions} />
          <InCommon userId={rider.id} />
        </>
      )}
    </Screen>
  );
}

export default function RiderScreen({
  route: { params },
}: ScreenProps<'Rider'>): ReactElement {
  const isMe = useMe().id === params.userId;
  const query = useGetRiderQuery(params.userId, { skip: isMe });
  if (isMe) return <ProfileScreen />;
  return (
    <LoadedScreen query={query}>
      {rider => <OtherRider key={rider.id} rider={rider} />}
    </LoadedScreen>
  );
}
