// Another rider's follow request or scope, my follow of them, and Message.

import { useNavigation } from '@react-navigation/native';
import type { RiderProfile } from '@softpedal/shared';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { firstName } from '../../helpers/names';
import { scopeName } from '../../helpers/safety/scopes';
import type { RiderActions } from '../../hooks/safety/useRiderActions';
import { spacing } from '../../theme/tokens';
import Button from '../controls/Button';
import Row from '../lists/Row';
import RequestButtons from './RequestButtons';
import RestrictionNotice from './RestrictionNotice';
import ScopeSheet from './ScopeSheet';

const WAY_OUT = { requested: 'withdraw', accepted: 'unfollow' } as const;

interface RiderRelationshipProps {
  rider: RiderProfile;
  actions: RiderActions;
}

export default function RiderRelationship({
  rider,
  actions,
}: RiderRelationshipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isScopeOpen, setIsScopeOpen] = useState(false);
  const { myFollow, theirFollow, scope } = rider;
  const isFollower = theirFollow === 'accepted';

  return (
    <>
      {theirFollow === 'requested' && <RequestButtons rider={rider} />}
      {!isFollower && <RestrictionNotice rider={rider} onLift={actions.lift} />}
      {isFollower && scope && (
        <Row
          glyph={Eye}
          title={t('safety.scope.title', {
            name: firstName(rider.displayName),
          })}
          detail={t(`safety.scope.summary.${scopeName(scope)}`)}
          chevron
          onPress={() => setIsScopeOpen(true)}
        />
      )}
      <View style={styles.buttons}>
        {myFollow ? (
          <Button
            look="secondary"
            label={t(`safety.rider.${WAY_OUT[myFollow]}`)}
            busy={actions.isFollowChanging}
            onPress={actions[WAY_OUT[myFollow]]}
          />
        ) : (
          <Button
            look={theirFollow === 'requested' ? 'secondary' : 'primary'}
            glyph={UserPlus}
            label={t(
              isFollower ? 'safety.rider.followBack' : 'safety.rider.follow'
            )}
            busy={actions.isFollowChanging}
            onPress={actions.follow}
          />
        )}
        <Button
          look="secondary"
          glyph={MessageCircle}
          label={t('safety.rider.message')}
          onPress={() =>
            navigation.navigate('Conversation', { userId: rider.id })
          }
        />
      </View>
      {isFollower && isScopeOpen && (
        <ScopeSheet rider={rider} onClose={() => setIsScopeOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.s } });
