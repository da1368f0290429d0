// A ride's pace groups: plain fields for one, a card each for several, and a way
// to add another.

import { LIMITS, type PaceBand, type PaceGroup } from '@softpedal/shared';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { paceGroupName } from '../../../helpers/rides/paceGroups';
import {
  blankPaceGroup,
  type PaceGroupForm,
  type RideForm,
} from '../../../helpers/rides/rideForm';
import { gutter, radius, spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Button from '../../controls/Button';
import RoundButton from '../../controls/RoundButton';
import PaceGroupFields from './PaceGroupFields';
import RouteField from './RouteField';

interface PaceGroupsFieldProps {
  bands: PaceBand[];
  /** Those that are saved, in the order that numbers them on the ride's page. */
  saved: PaceGroup[];
}

export default function PaceGroupsField({
  bands,
  saved,
}: PaceGroupsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { control, watch } = useFormContext<RideForm>();
  const { append, remove } = useFieldArray({ control, name: 'paceGroups' });
  const groups = watch('paceGroups');
  const inPageOrder = [
    ...new Map([...saved, ...groups].map(group => [group.id, group])).values(),
  ];

  /** Like the last one, at the nearest pace that is still free. */
  function addGroup(): void {
    const last = groups.at(-1);
    const lastKmh =
      bands.find(({ name }) => name === last?.paceBand)?.minKmh ?? 0;
    const [band] = bands
      .filter(({ name }) => !groups.some(({ paceBand }) => paceBand === name))
      .sort(
        (one, other) =>
          Math.abs(one.minKmh - lastKmh) - Math.abs(other.minKmh - lastKmh)
      );
    append(
      blankPaceGroup({ ...last, paceBand: band?.name ?? null, leader: null }),
      { shouldFocus: false }
    );
  }

  function cardOf(group: PaceGroupForm, index: number): ReactElement {
    const name = paceGroupName(t, group, inPageOrder);
    return (
      <View
        key={group.id}
        role="group"
        aria-label={name}
        style={[styles.card, { borderColor: colors.hairline }]}
      >
        <View style={styles.heading}>
          <AppText role="heading" variant="heading" style={styles.name}>
            {name}
          </AppText>
          {index > 0 && !group.isSaved && (
            <RoundButton
              look="bare"
              glyph={Trash2}
              label={t('planning.paceGroups.remove', { name })}
              onPress={() => remove(index)}
            />
          )}
        </View>
        <PaceGroupFields
          index={index}
          bands={bands}
          route={<RouteField index={index} bands={bands} />}
        />
      </View>
    );
  }

  return (
    <>
      {groups.length === 1 ? (
        <PaceGroupFields index={0} bands={bands} />
      ) : (
        groups.map(cardOf)
      )}
      {inPageOrder.length < LIMITS.paceGroups && (
        <Button
          look="secondary"
          glyph={Plus}
          label={t('planning.paceGroups.add')}
          onPress={addGroup}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.s,
    padding: gutter,
    paddingTop: spacing.s,
    borderRadius: radius.l,
    borderWidth: 1,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.thumb,
  },
  name: { flex: 1 },
});
