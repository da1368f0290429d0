// The store's ways to pay for Plus, as tiles to choose between.

import type { ReactElement } from 'react';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import type { StorePlan } from '../../../device/billing';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';
import Touchable from '../../controls/Touchable';

interface PlanChoiceProps {
  plans: StorePlan[];
  chosen: StorePlan;
  onChoose(plan: StorePlan): void;
}

export default function PlanChoice({
  plans,
  chosen,
  onChoose,
}: PlanChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View role="radiogroup" style={styles.tiles}>
      {plans.map(plan => {
        const { id, period, price } = plan;
        const isChosen = id === chosen.id;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(plan)}
            style={[
              styles.tile,
              { borderColor: isChosen ? colors.accent : colors.hairline },
            ]}
          >
            <AppText variant="strong">
              {t(`account.paywall.period.${period}`)}
            </AppText>
            <View style={styles.line}>
              <AppText variant="small" color="quiet" style={styles.price}>
                {t(`account.paywall.price.${period}`, { price })}
              </AppText>
              <Icon
                glyph={isChosen ? CircleCheck : Circle}
                color={isChosen ? 'accent' : 'quiet'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.s },
  tile: { flex: 1, padding: spacing.m, borderRadius: radius.l, borderWidth: 2 },
  line: { flexDirection: 'row', alignItems: 'center' },
  price: { flex: 1 },
});
