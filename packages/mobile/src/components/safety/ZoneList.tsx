// The rider's zones. A tap shows one on the map, and a swipe deletes it.

import { LIMITS, type NewZone } from '@softpedal/shared';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Badge from '../basics/Badge';
import RoundButton from '../controls/RoundButton';
import SwipeRow from '../lists/SwipeRow';
import Notice from '../states/Notice';
import UnsentChanges from './UnsentChanges';

interface ZoneListProps {
  zones: NewZone[];
  chosenId?: string;
  onChoose(zone: NewZone): void;
}

export default function ZoneList({
  zones,
  chosenId,
  onChoose,
}: ZoneListProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const confirm = useConfirm();
  const format = useFormat();

  async function askToDelete({ id, name }: NewZone): Promise<void> {
    const isSure = await confirm({
      title: t('safety.zones.deleteTitle', { name }),
      message: t('safety.zones.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) await outbox.add({ type: 'removeZone', zoneId: id });
  }

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('safety.zones.title')}
        </AppText>
        <Badge
          label={t('safety.zones.count', {
            used: zones.length,
            most: LIMITS.zones,
          })}
        />
      </View>
      <AppText variant="small" color="quiet">
        {t('safety.zones.intro')}
      </AppText>
      <UnsentChanges kind="zone" />
      {zones.length === 0 ? (
        <Notice
          tone="accent"
          glyph={Shield}
          message={t('safety.zones.empty')}
        />
      ) : (
        <View>
          {zones.map(zone => (
            <SwipeRow
              key={zone.id}
              glyph={Shield}
              title={zone.name}
              detail={t('safety.zones.radiusOf', {
                radius: format.height(zone.radiusM),
              })}
              onPress={() => onChoose(zone)}
              onDelete={() => askToDelete(zone)}
              control={
                zone.id === chosenId && (
                  <RoundButton
                    glyph={Trash}
                    label={t('safety.zones.deleteName', { name: zone.name })}
                    onPress={() => askToDelete(zone)}
                  />
                )
              }
            />
          ))}
          <AppText variant="small" color="quiet" centered style={styles.hint}>
            {t('safety.zones.swipeHint')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  title: { flex: 1 },
  hint: { marginTop: spacing.m },
});
