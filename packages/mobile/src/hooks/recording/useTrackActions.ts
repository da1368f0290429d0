// What a rider can do with their own track once the server has all of it.

import { useNavigation } from '@react-navigation/native';
import { UNTRIMMED, type TrackEdits } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useRuntime } from '../../context/RuntimeContext';
import { forgetTrack } from '../../recording/storedTracks';
import { useDeleteRideMutation } from '../../services/rides/rides';
import {
  trackPath,
  useDeleteTrackMutation,
  useEditTrackMutation,
  usePlanFromTrackMutation,
} from '../../services/rides/tracks';
import { selectHasUnsentSamples } from '../../store/outbox';
import { selectFinishedTrack } from '../../store/riding/recording';
import { useOpenBuilder } from '../routes/useOpenBuilder';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../dialogs/useConfirm';
import { useMe } from '../useMe';
import { useShareFile } from '../files/useShareFile';
import { useToast } from '../useToast';

interface OwnTrack {
  rideId: string;
  title: string;
  edits: TrackEdits;
  onDeleted(): void;
}

export type TrackActions = Record<
  | 'trim'
  | 'undoTrim'
  | 'makeRoute'
  | 'exportGpx'
  | 'deleteTrack'
  | 'deleteRide',
  () => void
>;

export function useTrackActions({
  rideId,
  title,
  edits: { fromT, toT },
  onDeleted,
}: OwnTrack): TrackActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const openBuilder = useOpenBuilder();
  const shareFile = useShareFile();
  const toast = useToast();
  const key = { rideId, userId: useMe().id };
  const [deleteRide] = useDeleteRideMutation();
  const [deleteTrack] = useDeleteTrackMutation();
  const [editTrack] = useEditTrackMutation();
  const [planFromTrack] = usePlanFromTrackMutation();

  function onceUploaded(act: () => unknown): () => void {
    return () =>
      selectHasUnsentSamples(runtime.store.getState(), rideId)
        ? toast(t('recording.summary.needsUpload'))
        : act();
  }

  async function makeRoute(): Promise<void> {
    const imported = await planFromTrack(key).unwrap();
    await openBuilder({ id: uuid(), name: title, imported, isChanged: true });
  }

  async function remove(
    what: 'ride' | 'track',
    send: () => Promise<unknown>
  ): Promise<void> {
    const isSure = await confirm({
      title: t(`tracks.delete.${what}.question`),
      message: t(`tracks.delete.${what}.warning`),
      confirmLabel: t('common.delete'),
    });
    if (!isSure || !(await attempt(send()))) return;
    onDeleted();
    const stored = selectFinishedTrack(runtime.store.getState(), rideId);
    if (stored) await attempt(forgetTrack(runtime, stored));
  }

  return {
    trim: onceUploaded(() =>
      navigation.navigate('TrimTrack', { rideId, fromT, toT })
    ),
    undoTrim: () => attempt(editTrack({ ...key, ...UNTRIMMED }).unwrap()),
    makeRoute: onceUploaded(() => attempt(makeRoute())),
    exportGpx: onceUploaded(() => shareFile(trackPath(key), title, 'gpx')),
    deleteTrack: () => remove('track', () => deleteTrack(key).unwrap()),
    deleteRide: () => remove('ride', () => deleteRide(rideId).unwrap()),
  };
}
