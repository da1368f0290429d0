// The summary of a ride that the rider rode themselves.

import { riddenSamples, type Ride } from '@softpedal/shared';
import Shield from 'lucide-react-native/icons/shield';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasFailed, useRideMedia } from '../../hooks/recording/useRideMedia';
import { useSummaryForm } from '../../hooks/recording/useSummaryForm';
import { useTrackActions } from '../../hooks/recording/useTrackActions';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppSelector } from '../../hooks/useStore';
import { selectTrackUpload } from '../../outbox/uploads';
import type { TrackContent } from '../../recording/storedTracks';
import type { StoredTrack } from '../../store/riding/recording';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Badge from '../basics/Badge';
import ShareToGroupSheet from '../groups/ShareToGroupSheet';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import MapLayout from '../map/MapLayout';
import UploadBadge from '../recording/UploadBadge';
import UploadRow from '../recording/UploadRow';
import Notice from '../states/Notice';
import Companions from './Companions';
import RideMediaSection from './media/RideMediaSection';
import SummaryMenu from './SummaryMenu';
import TrackEditRows from './TrackEditRows';
import TrackFigures from './TrackFigures';
import TrackMap from './TrackMap';
import TrackTimes from './TrackTimes';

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
  const isNarrow = useIsNarrow();
  const media = useRideMedia(rideId);
  const upload = useAppSelector(state => selectTrackUpload(state, rideId));
  const [isSharing, setIsSharing] = useState(false);

  // A new name may still be waiting to upload.
  const known = upload ? (stored ?? ride) : (ride ?? stored);
  const title = known?.title ?? t('recording.summary.title');
  const canRename = known?.solo && (!ride || isMine);
  const isPastLimit = ride?.saved === false && isMine;
  const form = useSummaryForm(rideId, title, isPastLimit);
  const actions = useTrackActions({
    rideId,
    title,
    edits: track,
    onDeleted: form.leave,
  });
  const ridden = useMemo(() => riddenSamples(track), [track]);
  const photos = media.items.filter(({ kind }) => kind === 'photo');

  return (
    <>
      <MapLayout
        sheetShare={isNarrow ? 0.6 : 0.68}
        map={<TrackMap samples={ridden} routeId={ride?.routeId} />}
        header={
          <SummaryMenu
            title={title}
            ride={ride}
            isUploading={upload !== undefined}
            actions={actions}
          />
        }
        footer={
          <View style={styles.row}>
            <Button
              look="secondary"
              label={t('recording.summary.share')}
              onPress={() => setIsSharing(true)}
              style={styles.share}
            />
            <Button
              label={t('common.save')}
              busy={form.isSaving}
              onPress={form.save}
              style={styles.save}
            />
          </View>
        }
      >
        {isPastLimit && (
          <View style={isNarrow ? styles.stack : styles.row}>
            <Badge tone="warning" label={t('recording.summary.notSaved')} />
            <AppText variant="small" color="quiet" style={styles.stretchy}>
              {t('recording.summary.pastLimit')}
            </AppText>
          </View>
        )}
        <View style={canRename && styles.named}>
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
          <TrackTimes samples={ridden}>
            {stored && (
              <>
                <AppText variant="small" color="quiet">
                  {t('recording.uploads.kinds.track')}
                </AppText>
                <UploadBadge upload={upload} />
              </>
            )}
          </TrackTimes>
        </View>
        <TrackFigures track={track} />
        <View style={styles.rows}>
          <TrackEditRows track={track} actions={actions} />
          {ride && <Companions ride={ride} />}
        </View>
        {ridden.some(({ hidden }) => hidden) && (
          <Notice glyph={Shield} message={t('recording.summary.hiddenPart')} />
        )}
        {upload?.entry.state === 'failed' && (
          <UploadRow kind="track" upload={upload} />
        )}
        <RideMediaSection
          rideId={rideId}
          media={media}
          hasAlbum={known?.solo === false && (!ride || ride.myRsvp === 'going')}
        />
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
  stack: { alignItems: 'flex-start', gap: spacing.xs },
  named: { gap: spacing.s },
  // Rows bring their own space, and there may be none.
  rows: { marginVertical: -spacing.m / 2 },
  share: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.s },
  save: { flexGrow: 2, paddingHorizontal: spacing.s },
  stretchy: { flexGrow: 1, flexShrink: 1 },
});
