// Another rider in a list, with how the two of us stand. It opens their profile.

import { useNavigation } from '@react-navigation/native';
import type { RiderProfile } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scopeName } from '../../helpers/safety/scopes';
import Avatar from '../basics/Avatar';
import Badge from '../basics/Badge';
import Row from '../lists/Row';

interface RiderRowProps {
  rider: RiderProfile;
}

export default function RiderRow({ rider }: RiderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { myFollow, theirFollow, scope } = rider;
  return (
    <Row
      title={rider.displayName}
      detail={
        theirFollow === 'accepted' &&
        scope &&
        t(`safety.scope.summary.${scopeName(scope)}`)
      }
      leading={<Avatar {...rider} />}
      trailing={
        myFollow && (
          <Badge
            label={t(`safety.rider.${myFollow}`)}
            tone={myFollow === 'accepted' ? 'accent' : 'quiet'}
          />
        )
      }
      chevron={!myFollow}
      onPress={() => navigation.navigate('Rider', { userId: rider.id })}
    />
  );
}
