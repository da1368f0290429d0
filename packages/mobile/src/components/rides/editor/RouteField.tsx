// A ride's optional route, with its figures at the chosen pace.

import { skipToken } from '@reduxjs/toolkit/query';
import { averageKmh, estimateSeconds, type PaceBand } from '@softpedal/shared';
import RouteGlyph from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RideForm } from '../../../helpers/rides/rideForm';
import { figuresText } from '../../../helpers/routes/routes';
import { useFormat } from '../../../hooks/useFormat';
import { useGetRouteQuery } from '../../../services/routes/routes';
import { target } from '../../../theme/tokens';
import LineThumbnail from '../../basics/LineThumbnail';
import RoundButton from '../../controls/RoundButton';
import Row, { type RowProps } from '../../lists/Row';
import RoutePickerSheet from '../../routes/library/RoutePickerSheet';
import FailureNotice from '../../states/FailureNotice';

interface RouteFieldProps {
  /** Of its pace group. */
  index: number;
  bands: PaceBand[];
}

export default function RouteField({
  index,
  bands,
}: RouteFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<RideForm>();
  const { field } = useController({
    control,
    name: `paceGroups.${index}.routeId`,
  });
  const paceBand = useWatch({ control, name: `paceGroups.${index}.paceBand` });
  const query = useGetRouteQuery(field.value ?? skipToken);
  const [isPicking, setIsPicking] = useState(false);
  const route = query.currentData;
  const pace = bands.find(({ name }) => name === paceBand);

  function look(): RowProps {
    if (!field.value) {
      return {
        glyph: RouteGlyph,
        title: t('rides.editor.addRoute'),
        detail: t('rides.editor.routeIsOptional'),
        chevron: true,
      };
    }
    if (!route) return { glyph: RouteGlyph, title: t('rides.editor.route') };
    return {
      leading: <LineThumbnail lines={route.thumbnail} size={target.thumb} />,
      title: route.name,
      detail: figuresText(t, format, {
        ...route,
        estSeconds: estimateSeconds(route, averageKmh(pace)),
      }),
    };
  }

  return (
    <>
      <Row
        {...look()}
        control={
          Boolean(field.value) && (
            <RoundButton
              look="bare"
              glyph={X}
              label={t('rides.editor.removeRoute')}
              onPress={() => field.onChange(null)}
            />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      <FailureNotice error={query.error} onRetry={query.refetch} />
      {isPicking && (
        <RoutePickerSheet
          chosenId={field.value}
          onPick={({ id }) => field.onChange(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
