// What a group says about itself, and the paces that it rides at.

import type { Group } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaceLabel } from '../../hooks/groups/usePaceLabel';
import { spacing } from '../../theme/tokens';
import Badge from '../basics/Badge';
import GroupPortrait from './GroupPortrait';

interface GroupAboutProps {
  group: Group;
}

export default function GroupAbout({ group }: GroupAboutProps): ReactElement {
  const { t } = useTranslation();
  const paceLabel = usePaceLabel();
  const { visibility, memberCount: count, paceBands } = group;
  return (
    <View>
      <GroupPortrait
        {...group}
        summary={t(`groups.summary.${visibility}`, { count })}
      />
      <View style={styles.bands}>
        {paceBands.map(band => (
          <View key={band.name} style={styles.band}>
            <Badge label={paceLabel(band)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.s,
    marginTop: spacing.m,
  },
  band: { maxWidth: '100%' },
});
