// Asks where the group should wait, with an optional note.

import { zodResolver } from '@hookform/resolvers/zod';
import { newRegroupPoint, type LatLng } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../context/RuntimeContext';
import { useRegroupSpots } from '../../../hooks/dashboard/useRegroupSpots';
import { useZoneWarning } from '../../../hooks/safety/useZoneWarning';
import { useAttempt } from '../../../hooks/useAttempt';
import { queueRegroupPoint } from '../../../outbox/regroupPoints';
import { target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Button from '../../controls/Button';
import FormField from '../../forms/FormField';
import Sheet from '../../layout/Sheet';
import Notice from '../../states/Notice';

const noteForm = newRegroupPoint.pick({ note: true });

interface DropRegroupSheetProps {
  rideId: string;
  /** Where the map was long-pressed, if that opened the sheet. */
  pressedSpot?: LatLng;
  onClose(): void;
}

function DropForm({
  rideId,
  pressedSpot,
  onClose,
}: DropRegroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const attempt = useAttempt();
  const mayShow = useZoneWarning();
  const nearbySpots = useRegroupSpots(rideId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: { note: '' },
  });
  const spots = pressedSpot
    ? [{ label: t('dashboard.regroup.pressed'), position: pressedSpot }]
    : nearbySpots;

  async function drop(position: LatLng, note: string): Promise<void> {
    if (!(await mayShow([position]))) return;
    const point = { ...position, note };
    if (await attempt(queueRegroupPoint(outbox, rideId, point))) onClose();
  }

  return (
    <>
      <FormField
        control={control}
        name="note"
        label={t('dashboard.regroup.note')}
        placeholder={t('dashboard.regroup.noteExample')}
        returnKeyType="done"
      />
      {spots.length === 0 && (
        <Notice tone="warning" message={t('dashboard.notices.noFix')} />
      )}
      {spots.map(({ label, position }, index) => (
        <Button
          key={label}
          label={label}
          glyph={Flag}
          look={index === 0 ? 'primary' : 'secondary'}
          disabled={formState.isSubmitting}
          style={styles.spot}
          onPress={handleSubmit(({ note }) => drop(position, note))}
        />
      ))}
      {!pressedSpot && (
        <AppText variant="small" color="quiet" centered>
          {t('dashboard.regroup.hint')}
        </AppText>
      )}
    </>
  );
}

export default function DropRegroupSheet(
  props: DropRegroupSheetProps
): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('dashboard.regroup.title')} onClose={props.onClose}>
      <DropForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ spot: { minHeight: target.glove } });
