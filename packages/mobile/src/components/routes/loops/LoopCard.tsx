// One of the loops on offer: its figures, its roads and its café.

import { roadMixOf, type Loop, type Poi } from '@softpedal/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { FACT_SEPARATOR, joinFacts } from '../../../helpers/facts';
import { loopName } from '../../../helpers/routes/loops';
import { roadShareText } from '../../../helpers/routes/roadKinds';
import { markText, stopName } from '../../../helpers/routes/stops';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';
import Touchable from '../../controls/Touchable';
import RoadMixBar from '../details/RoadMixBar';

interface LoopCardProps {
  loop: Loop;
  isChosen: boolean;
  wantsStop: boolean;
  onPress(): void;
}

export default function LoopCard({
  loop,
  isChosen,
  wantsStop,
  onPress,
}: LoopCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const { distanceM, gainM, stretches, stop } = loop;
  const figures = joinFacts([
    format.distance(distanceM),
    format.height(gainM),
    roadShareText(t, 'mainRoad', roadMixOf(stretches).mainRoad / distanceM),
  ]);

  function visitText(cafe: Poi): ReactElement {
    const isOpen = cafe.opening.state === 'open';
    return (
      <>
        {`${stopName(t, cafe)}, ${markText(t, format, cafe.alongM ?? 0, 0)}${FACT_SEPARATOR}`}
        <AppText variant="small" color={isOpen ? 'good' : 'text'}>
          {t(isOpen ? 'loops.open' : 'loops.hoursUnknown')}
        </AppText>
      </>
    );
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.card,
        isChosen && styles.chosen,
        { borderColor: isChosen ? colors.accent : colors.hairline },
      ]}
    >
      <View>
        <AppText variant="strong">{loopName(t, loop)}</AppText>
        <AppText variant="small" color="quiet">
          {figures}
        </AppText>
      </View>
      <RoadMixBar plan={loop} />
      {wantsStop && (
        <View style={styles.stop}>
          <Icon glyph={Coffee} size={14} />
          <AppText variant="small" style={styles.visit}>
            {stop ? visitText(stop) : t('loops.noCafe')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: spacing.m + 1,
    paddingVertical: spacing.s + 1,
    borderWidth: 1,
    borderRadius: radius.m,
  },
  chosen: {
    borderWidth: 2,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
  },
  stop: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  visit: { flex: 1 },
});
