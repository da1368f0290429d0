// The names of a group's tabs. It scrolls sideways when they do not all fit.

import type { Group } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Touchable from '../../controls/Touchable';

const TABS = ['feed', 'channels', 'members', 'rides', 'goals'] as const;
export type GroupTab = (typeof TABS)[number];

/** What each tab's page is given. */
export interface TabProps {
  group: Group;
}

interface TabStripProps {
  value: GroupTab | null;
  onChange(tab: GroupTab): void;
}

export default function TabStrip({
  value,
  onChange,
}: TabStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View style={[styles.rule, { borderColor: colors.hairline }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {TABS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            style={[
              styles.tab,
              { borderColor: tab === value ? colors.accent : colors.ground },
            ]}
          >
            <AppText variant="label" color={tab === value ? 'accent' : 'quiet'}>
              {t(`groups.tabs.${tab}`)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: StyleSheet.hairlineWidth },
  strip: { flexGrow: 1, paddingHorizontal: spacing.s },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.thumb,
    minWidth: target.thumb,
    paddingHorizontal: spacing.s,
    borderBottomWidth: 2,
  },
});
