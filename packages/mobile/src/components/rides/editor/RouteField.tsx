// A ride's optional route, with its figures at the chosen pace.

import {
  averageKmh,
  estimateSeconds,
  type Route,
  type SpeedRange,
} from '@softpedal/shared';
import RouteGlyph from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RideForm } from '../../../helpers/rideForm';
import { useFormat } from '../../../hooks/useFormat';
import type { Query } from '../../../services/query';
import { target } from '../../../theme/tokens';
import LineThumbnail from '../../basics/LineThumbnail';
import RoundButton from '../../controls/RoundButton';
import Row, { type RowProps } from '../../lists/Row';
import RoutePickerSheet from '../../routes/RoutePickerSheet';
import FailureNotice from '../../states/FailureNotice';

interface RouteFieldProps {
  control: Control<RideForm>;
  query: Query<Route>;
  pace: SpeedRange | undefined;
}

export default function RouteField({
  control,
  query,
  pace,
}: RouteFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { field } = useController({ control, name: 'routeId' });
  const [isPicking, setIsPicking] = useState(false);
  const route = query.currentData;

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
      detail: t('routes.figures', {
        distance: format.distance(route.distanceM),
        climb: format.height(route.gainM),
        time: format.duration(estimateSeconds(route, averageKmh(pace))),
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
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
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
