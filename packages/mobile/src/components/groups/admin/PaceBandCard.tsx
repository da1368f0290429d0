// One band of the pace bands form: its name, its two sliders, and what is wrong.

import type { PaceBand } from '@softpedal/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import {
  BAND_EDGES,
  type BandEdge,
  type PaceScale,
} from '../../../helpers/paceScale';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import FormField from '../../forms/FormField';
import SliderField from '../../forms/SliderField';
import { validationText } from '../../forms/validationText';
import Notice from '../../states/Notice';

interface PaceBandCardProps {
  index: number;
  scale: PaceScale;
  onRemove(): void;
}

export default function PaceBandCard({
  index,
  scale,
  onRemove,
}: PaceBandCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const { control, formState, setValue, trigger } = useFormContext<{
    bands: PaceBand[];
  }>();
  const band = useWatch({ control, name: `bands.${index}` });
  const errors = formState.errors.bands?.[index];
  const speedError = errors?.maxKmh ?? errors?.minKmh;

  function slide(edge: BandEdge, notch: number): void {
    setValue(`bands.${index}.${edge}`, scale.speedAt(notch, edge), {
      shouldDirty: true,
    });
    // One band's edge can break or mend another band.
    void trigger();
  }

  return (
    <View
      style={[
        styles.card,
        { borderColor: errors ? colors.danger : colors.hairline },
      ]}
    >
      <View style={styles.heading}>
        <View style={styles.name}>
          <FormField
            control={control}
            name={`bands.${index}.name`}
            label={t('groups.pace.name')}
          />
        </View>
        <View style={styles.remove}>
          <RoundButton
            look="bare"
            glyph={Trash2}
            label={t('groups.pace.remove', { name: band.name })}
            onPress={onRemove}
          />
        </View>
      </View>
      {BAND_EDGES.map(edge => (
        <SliderField
          key={edge}
          label={t(`groups.pace.${edge}`)}
          value={scale.notchOf(band[edge])}
          valueText={format.speed(band[edge], 0)}
          min={0}
          max={scale.lastNotch}
          step={1}
          onChange={notch => slide(edge, notch)}
        />
      ))}
      {speedError && (
        <Notice
          tone="danger"
          glyph={CircleAlert}
          message={validationText(t, speedError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.m, borderRadius: radius.l, borderWidth: 1 },
  heading: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.m },
  name: { flex: 1 },
  remove: { marginTop: spacing.xl + spacing.xs },
});
