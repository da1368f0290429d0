// Free and Plus side by side.

import { TIER_LIMITS } from '@softpedal/shared';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { ALLOWANCES } from '../../../helpers/plans';
import { useAllowanceText } from '../../../hooks/account/useAllowanceText';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';

const PERKS = ['prioritySupport', 'earlyAccess'] as const;

const COLUMNS = [
  { tier: 'free', ink: 'quiet', perkGlyph: Minus },
  { tier: 'plus', ink: 'accent', perkGlyph: Check },
] as const;

export default function PlanComparison(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const allowanceText = useAllowanceText();
  const rows = [
    ...ALLOWANCES.map(allowance => ({
      isPerk: false,
      feature: t(`account.allowances.${allowance}`),
      free: allowanceText(allowance, TIER_LIMITS.free[allowance]),
      plus: allowanceText(allowance, TIER_LIMITS.plus[allowance]),
    })),
    ...PERKS.map(perk => ({
      isPerk: true,
      feature: t(`account.paywall.${perk}`),
      free: t('account.paywall.notIncluded'),
      plus: t('account.paywall.included'),
    })),
  ];

  return (
    <View style={[styles.table, { backgroundColor: colors.tile }]}>
      <View aria-hidden style={styles.row}>
        <View style={styles.feature} />
        {COLUMNS.map(({ tier, ink }) => (
          <View key={tier} style={styles[tier]}>
            <AppText variant="label" color={ink}>
              {t(`account.tiers.${tier}`)}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map(({ isPerk, ...words }) => (
        <View
          key={words.feature}
          accessible
          aria-label={t('account.paywall.comparison', words)}
          style={[styles.row, styles.ruled, { borderColor: colors.handle }]}
        >
          <AppText variant="small" style={styles.feature}>
            {words.feature}
          </AppText>
          {COLUMNS.map(({ tier, ink, perkGlyph }) => (
            <View key={tier} style={styles[tier]}>
              {isPerk ? (
                <Icon glyph={perkGlyph} color={ink} />
              ) : (
                <AppText variant="label" color={ink} centered>
                  {words[tier]}
                </AppText>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.m, borderRadius: radius.l },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.m,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  feature: { flex: 10 },
  free: { flex: 4, alignItems: 'center' },
  plus: { flex: 6, alignItems: 'center' },
});
