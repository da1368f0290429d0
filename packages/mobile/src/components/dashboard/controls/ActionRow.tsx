// The five labelled buttons that stay in reach for the whole ride.

import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Signpost from 'lucide-react-native/icons/signpost';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../context/RuntimeContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsPaused } from '../../../store/riding/recording';
import { spacing } from '../../../theme/tokens';
import SosButton from '../../sos/SosButton';
import ActionTile from './ActionTile';
import TurnsSheet from './TurnsSheet';

interface ActionRowProps {
  rideId: string;
  onFinish(): void;
  onDropRegroup(): void;
}

export default function ActionRow({
  rideId,
  onFinish,
  onDropRegroup,
}: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const attempt = useAttempt();
  const isPaused = useAppSelector(selectIsPaused);
  const [showsTurns, setShowsTurns] = useState(false);

  return (
    <View style={styles.row}>
      <ActionTile
        isPrimary={isPaused}
        glyph={isPaused ? Play : Pause}
        label={t(`dashboard.actions.${isPaused ? 'resume' : 'pause'}`)}
        onPress={() => attempt(isPaused ? recorder.resume() : recorder.pause())}
      />
      <ActionTile
        glyph={Square}
        label={t('dashboard.actions.finish')}
        onPress={onFinish}
      />
      <ActionTile
        glyph={Flag}
        label={t('dashboard.actions.dropRegroup')}
        onPress={onDropRegroup}
      />
      <ActionTile
        glyph={Signpost}
        label={t('dashboard.actions.nextTurn')}
        onPress={() => setShowsTurns(true)}
      />
      <SosButton rideId={rideId} />
      {showsTurns && (
        <TurnsSheet rideId={rideId} onClose={() => setShowsTurns(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
