// Everything that has not reached the server yet, and what lately did.

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rideIdOf } from '../../commands';
import AppText from '../../components/basics/AppText';
import SectionHeader from '../../components/basics/SectionHeader';
import Screen from '../../components/layout/Screen';
import UploadRow from '../../components/recording/UploadRow';
import EmptyState from '../../components/states/EmptyState';
import Notice from '../../components/states/Notice';
import { joinFacts } from '../../helpers/facts';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectPrivacyChangeFailed } from '../../outbox/positionHold';
import {
  selectDoneUploads,
  selectUploads,
  type Upload,
} from '../../outbox/uploads';
import { selectRecording } from '../../store/riding/recording';

export default function UploadsScreen({
  navigation,
}: ScreenProps<'Uploads'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unsent = useAppSelector(selectUploads);
  const done = useAppSelector(selectDoneUploads);
  const privacyChangeFailed = useAppSelector(selectPrivacyChangeFailed);
  const isRiding = useAppSelector(state => selectRecording(state) !== null);
  const tracks = useAppSelector(state => state.recording.finished);

  function rowOf(upload: Upload): ReactElement {
    const { command, queuedAt } = upload.entry;
    const track = tracks.find(each => each.rideId === rideIdOf(command));
    return (
      <UploadRow
        key={upload.key}
        kind={upload.kind}
        upload={upload}
        detail={joinFacts([
          track?.title ?? format.day(queuedAt),
          format.time(queuedAt),
        ])}
        onPress={
          track &&
          (() => navigation.navigate('RideSummary', { rideId: track.rideId }))
        }
      />
    );
  }

  return (
    <Screen title={t('recording.uploads.title')}>
      {privacyChangeFailed && (
        <Notice
          tone="warning"
          glyph={EyeOff}
          message={t('recording.uploads.privacyFailed')}
        />
      )}
      {unsent.length > 0 ? (
        <View>{unsent.map(rowOf)}</View>
      ) : (
        <EmptyState
          glyph={CloudCheck}
          title={t(
            isRiding
              ? 'account.settings.uploadsWhileRiding'
              : 'recording.uploads.emptyTitle'
          )}
          message={t('recording.uploads.emptyMessage')}
        />
      )}
      {unsent.some(({ entry }) => entry.state === 'queued') && (
        <AppText variant="small" color="quiet">
          {t('recording.uploads.automatic')}
        </AppText>
      )}
      {done.length > 0 && (
        <View>
          <SectionHeader title={t('recording.uploads.recent')} />
          {done.map(rowOf)}
        </View>
      )}
    </Screen>
  );
}
