// Starts a ride, or says why it cannot. Give it the full width.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { useStartFlow } from '../../hooks/recording/useStartFlow';
import { useAppSelector } from '../../hooks/useStore';
import type { SoloRoute } from '../../recording/beginRecording';
import { selectRecording } from '../../store/riding/recording';
import { spacing } from '../../theme/tokens';
import Button from '../controls/Button';
import Notice from '../states/Notice';
import Audience from './Audience';
import EarlyStartSheet from './EarlyStartSheet';
import StartQuestionSheet from './StartQuestionSheet';

interface StartButtonProps {
  /** Without one it starts a solo ride. */
  ride?: RideSummary;
  /** For the solo ride to follow. */
  route?: SoloRoute;
  /** Shares the button's row, under the line that says who will see the rider. */
  beside?: ReactNode;
  /** For a page whose main action is another. */
  isQuiet?: boolean;
}

export default function StartButton({
  ride,
  route,
  beside,
  isQuiet,
}: StartButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const navigation = useNavigation();
  const recording = useAppSelector(selectRecording);
  const flow = useStartFlow(ride, route);
  if (recording && !ride && !route) return null;

  const isThisRide = recording?.rideId === ride?.id;
  const backToRide = recording && {
    label: t('recording.backToRide'),
    onPress: () =>
      navigation.navigate(
        'Dashboard',
        { rideId: recording.rideId },
        { pop: true }
      ),
  };

  return (
    <View style={styles.frame}>
      {backToRide && !isThisRide && (
        <Notice
          message={t('recording.oneAtATime', { title: recording.title })}
          action={backToRide}
        />
      )}
      {!recording && flow.isRefused && (
        <Notice
          tone="warning"
          glyph={MapPinOff}
          message={t('recording.locationRefused')}
          action={{
            label: t('common.openSettings'),
            onPress: links.openAppSettings,
          }}
        />
      )}
      {!recording && !flow.isRefused && ride && !isQuiet && (
        <Audience ride={ride} />
      )}
      <View style={styles.row}>
        {beside}
        {backToRide && isThisRide ? (
          <Button glyph={Navigation} style={styles.button} {...backToRide} />
        ) : (
          <Button
            look={isQuiet ? 'text' : 'primary'}
            glyph={Play}
            label={t(ride ? 'recording.start' : 'recording.startSolo')}
            busy={flow.isBusy}
            disabled={flow.isRefused || recording !== null}
            onPress={flow.proceed}
            style={isQuiet ? styles.quiet : styles.button}
          />
        )}
      </View>
      {ride && flow.question === 'early' && (
        <EarlyStartSheet
          ride={ride}
          onStart={flow.proceed}
          onSolo={flow.proceedSolo}
          onClose={flow.dismiss}
        />
      )}
      {flow.question && flow.question !== 'early' && (
        <StartQuestionSheet
          question={flow.question}
          onProceed={flow.proceed}
          onClose={flow.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.s },
  row: { flexDirection: 'row', gap: spacing.m },
  button: { flex: 2 },
  quiet: { flex: 1 },
});
