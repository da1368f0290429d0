// Decline and Accept for one follow request. Accept asks for the scope first.

import type { RiderProfile } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useRemoveFollowerMutation } from '../../services/safety/follows';
import { spacing, target } from '../../theme/tokens';
import Button from '../controls/Button';
import ScopeSheet from './ScopeSheet';

interface RequestButtonsProps {
  rider: RiderProfile;
}

export default function RequestButtons({
  rider,
}: RequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [decline, { isLoading }] = useRemoveFollowerMutation();
  const [isAccepting, setIsAccepting] = useState(false);
  const name = rider.displayName;

  return (
    <View style={styles.pair}>
      <Button
        look="secondary"
        label={t('safety.rider.decline')}
        spokenLabel={t('safety.rider.declineName', { name })}
        busy={isLoading}
        onPress={() => attempt(decline(rider.id).unwrap())}
        style={styles.button}
      />
      <Button
        label={t('safety.rider.accept')}
        spokenLabel={t('safety.rider.acceptName', { name })}
        onPress={() => setIsAccepting(true)}
        style={styles.button}
      />
      {isAccepting && (
        <ScopeSheet rider={rider} onClose={() => setIsAccepting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1, minHeight: target.thumb, paddingHorizontal: spacing.xs },
});
