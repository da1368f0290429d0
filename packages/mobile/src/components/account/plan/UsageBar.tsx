// How much of one allowance the rider has used.

import { TIER_LIMITS, type Tier } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Allowance } from '../../../helpers/plans';
import { useAllowanceText } from '../../../hooks/account/useAllowanceText';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import ProgressBar from '../../basics/ProgressBar';

const NEARLY_FULL = 0.9;

interface UsageBarProps {
  tier: Tier;
  allowance: Allowance;
  amount: number;
}

export default function UsageBar({
  tier,
  allowance,
  amount,
}: UsageBarProps): ReactElement {
  const { t } = useTranslation();
  const allowanceText = useAllowanceText();
  const limit = TIER_LIMITS[tier][allowance];
  const isLimited = limit !== Infinity;
  const name = t(`account.allowances.${allowance}`);
  const used = allowanceText(allowance, amount);
  const share = amount / limit;

  return (
    <View style={styles.frame}>
      <View accessible style={styles.words}>
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color="quiet">
          {isLimited
            ? t('account.allowances.usedOf', {
                used,
                limit: allowanceText(allowance, limit),
              })
            : used}
        </AppText>
      </View>
      {isLimited && (
        <ProgressBar
          share={share}
          label={name}
          look={share >= NEARLY_FULL ? 'warning' : 'plain'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.s, paddingVertical: spacing.m },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
