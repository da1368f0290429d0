// The line in a file. A course goes on to the builder by itself, and for a
// recording the rider chooses between a ride and a route.

import { StackActions, useNavigation } from '@react-navigation/native';
import { LIMITS, type ImportedRoute } from '@softpedal/shared';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useRideAllowance } from '../../hooks/files/useRideAllowance';
import { useLine } from '../../hooks/routes/useLine';
import { useStartDraft } from '../../hooks/routes/useOpenBuilder';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToast } from '../../hooks/useToast';
import {
  useImportRideMutation,
  type FileUpload,
} from '../../services/routes/files';
import { draftFromFile } from '../../store/routeDraft';
import AppText from '../basics/AppText';
import FigureTiles from '../basics/FigureTiles';
import Button from '../controls/Button';
import MapLayout from '../map/MapLayout';
import RouteMap from '../routes/RouteMap';
import RouteNotes from '../routes/details/RouteNotes';
import Notice from '../states/Notice';

interface ImportPreviewProps {
  route: ImportedRoute;
  fileName: string;
  upload: FileUpload;
}

function nameInFileName(fileName: string): string {
  const words = fileName.replace(/\.(fit|tcx|gpx)$/i, '').replace(/_+/g, ' ');
  return words.trim().slice(0, LIMITS.nameCharacters);
}

export default function ImportPreview({
  route,
  fileName,
  upload,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const allowance = useRideAllowance();
  const attempt = useAttempt();
  const toast = useToast();
  const startDraft = useStartDraft();
  const [importRide, { isLoading }] = useImportRideMutation();
  const line = useLine(route.polyline);
  const camera = useMemo(() => ({ fit: line }), [line]);
  const { riddenAt, notes, name = nameInFileName(fileName) } = route;
  const warnsOfLimit = Boolean(riddenAt) && allowance === 'full';
  const ridden =
    riddenAt &&
    t('files.ridden', {
      date: format.date(riddenAt),
      time: format.time(riddenAt),
    });
  // A device names its files by number, so the day says more.
  const [title, subtitle] = [route.name, ridden, fileName].filter(Boolean);

  async function openInBuilder(): Promise<void> {
    if (await startDraft(draftFromFile(route, uuid(), name)))
      navigation.dispatch(StackActions.popTo('RouteBuilder'));
  }

  async function addAsRide(): Promise<void> {
    const { id: rideId, isDuplicate } = await importRide(upload).unwrap();
    toast(t(isDuplicate ? 'files.duplicate' : 'files.added'));
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('RideSummary', { rideId }));
  }

  const openCourse = useEffectEvent(openInBuilder);
  useEffect(() => {
    if (!riddenAt) void openCourse();
  }, [riddenAt]);

  return (
    <MapLayout
      sheetShare={isNarrow && warnsOfLimit ? 0.6 : 0.55}
      map={
        <RouteMap
          camera={camera}
          line={line}
          stretches={undefined}
          notes={notes}
        />
      }
      footer={
        <>
          {riddenAt && (
            <Button
              label={t('files.addAsRide')}
              busy={isLoading}
              onPress={() => attempt(addAsRide())}
            />
          )}
          <Button
            look={riddenAt ? 'secondary' : 'primary'}
            label={t('files.useAsRoute')}
            disabled={isLoading}
            onPress={openInBuilder}
          />
        </>
      }
    >
      <View>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="quiet" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {warnsOfLimit && <Notice tone="warning" message={t('files.planFull')} />}
      <FigureTiles
        figures={[
          {
            label: t('routes.distance'),
            value: format.distance(route.distanceM),
          },
          { label: t('routes.climb'), value: format.height(route.gainM) },
        ]}
      />
      <RouteNotes notes={notes.filter(({ kind }) => kind === 'gap')} />
      {riddenAt && allowance === 'hasRoom' && (
        <AppText variant="small" color="quiet">
          {t('files.rideHint')}
        </AppText>
      )}
    </MapLayout>
  );
}
