// Save and Call, side by side on a stop's page.

import type { Poi } from '@softpedal/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useCall } from '../../hooks/useCall';
import { useSetStopSavedMutation } from '../../services/routes/stops';
import { spacing } from '../../theme/tokens';
import Button from '../controls/Button';

interface StopActionsProps {
  stop: Poi;
}

export default function StopActions({
  stop: { id, phone, savedBy },
}: StopActionsProps): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const attempt = useAttempt();
  const [setSaved, { isLoading }] = useSetStopSavedMutation();
  return (
    <View style={styles.row}>
      <Button
        look="secondary"
        glyph={savedBy ? BookmarkCheck : Bookmark}
        label={t(savedBy ? 'stops.page.saved' : 'stops.page.save')}
        busy={isLoading}
        onPress={() => attempt(setSaved({ id, saved: !savedBy }).unwrap())}
        style={styles.button}
      />
      {phone !== null && (
        <Button
          look="secondary"
          glyph={Phone}
          label={t('stops.page.call')}
          onPress={() => call(phone)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1 },
});
