// The summary of a ride that the rider rode themselves.

import type { Ride } from '@softpedal/shared';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasFailed, useRideMedia } from '../../hooks/recording/useRideMedia';
import { useSummaryForm } from '../../hooks/recording/useSummaryForm';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useAppSelector } from '../../hooks/useStore';
import { selectTrackUpload } from '../../outbox/uploads';
import type { TrackContent } from '../../recording/storedTracks';
import type { StoredTrack } from '../../store/recording';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Badge from '../basics/Badge';
import ShareToGroupSheet from '../groups/ShareToGroupSheet';
import Button from '../controls/Button';
import FormField from '../controls/FormField';
import MapLayout from '../map/MapLayout';
import Notice from '../states/Notice';
import RideMediaSection from './RideMediaSection';
import SummaryMenu from './SummaryMenu';
import TrackFigures from './TrackFigures';
import TrackMap from './TrackMap';
import UploadBadge from './UploadBadge';
import UploadRow from './UploadRow';

interface OwnSummaryProps {
  rideId: string;
  track: TrackContent;
  /** What the server and the phone know of the ride. Either may be absent. */
  ride?: Ride;
  stored?: StoredTrack;
}

export default function OwnSummary({
  rideId,
  track,
  ride,
  stored,
}: OwnSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isMine = useManagesRide(ride);
  const media = useRideMedia(rideId);
  const upload = useAppSelector(state => selectTrackUpload(state, rideId));
  const [isSharing, setIsSharing] = useState(false);

  // A new name may still be waiting to upload.
  const known = upload ? (stored ?? ride) : (ride ?? stored);
  const title = known?.title ?? t('recording.summary.title');
  const canRename = known?.solo && (!ride || isMine);
  const isPastLimit = ride?.saved === false && isMine;
  const form = useSummaryForm(rideId, title, isPastLimit);
  const photos = media.items.filter(({ kind }) => kind === 'photo');

  return (
    <>
      <MapLayout
        sheetShare={0.6}
        map={<TrackMap samples={track.samples} />}
        header={
          <SummaryMenu
            rideId={rideId}
            title={title}
            ride={ride}
            onDeleted={form.leave}
          />
        }
        footer={
          <View style={styles.row}>
            <Button
              look="secondary"
              label={t('recording.summary.share')}
              onPress={() => setIsSharing(true)}
              style={styles.stretchy}
            />
            <Button
              label={t('common.save')}
              busy={form.isSaving}
              onPress={form.save}
              style={styles.stretchy}
            />
          </View>
        }
      >
        {isPastLimit && (
          <View style={styles.row}>
            <Badge tone="warning" label={t('recording.summary.notSaved')} />
            <AppText variant="small" color="quiet" style={styles.stretchy}>
              {t('recording.summary.pastLimit')}
            </AppText>
          </View>
        )}
        {canRename ? (
          <FormField
            control={form.control}
            name="title"
            label={t('recording.summary.name')}
            returnKeyType="done"
            selectTextOnFocus
          />
        ) : (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        <TrackFigures
          track={track}
          trailing={
            stored && (
              <>
                <AppText variant="small" color="quiet">
                  {t('recording.uploads.kinds.track')}
                </AppText>
                <UploadBadge upload={upload} />
              </>
            )
          }
        />
        {track.samples.some(({ hidden }) => hidden) && (
          <Notice glyph={Shield} message={t('recording.summary.hiddenPart')} />
        )}
        {upload?.entry.state === 'failed' && (
          <UploadRow kind="track" upload={upload} />
        )}
        <RideMediaSection rideId={rideId} media={media} />
      </MapLayout>
      {isSharing && (
        <ShareToGroupSheet
          rideId={rideId}
          mediaIds={photos
            .filter(photo => !hasFailed(photo))
            .map(({ id }) => id)}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  stretchy: { flexGrow: 1, flexShrink: 1 },
});
