// The name and radius of a new zone.

import { ZONE_RADIUS_M } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneDraft } from '../../hooks/safety/useZoneDraft';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../basics/AppText';
import FormField from '../forms/FormField';
import SliderField from '../forms/SliderField';

const RADIUS_STEP_M = 50;

interface ZoneFieldsProps {
  draft: ZoneDraft;
}

export default function ZoneFields({
  draft: { circle, control, resize },
}: ZoneFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {t('safety.zones.newTitle')}
        </AppText>
        <AppText variant="small" color="quiet">
          {t('safety.zones.whyShifted')}
        </AppText>
      </View>
      <FormField
        control={control}
        name="name"
        label={t('safety.zones.name')}
        enterKeyHint="done"
      />
      <SliderField
        label={t('safety.zones.radius')}
        value={circle.radiusM}
        valueText={format.height(circle.radiusM)}
        min={ZONE_RADIUS_M.min}
        max={ZONE_RADIUS_M.max}
        step={RADIUS_STEP_M}
        onChange={metres => resize(Math.round(metres))}
      />
    </>
  );
}
