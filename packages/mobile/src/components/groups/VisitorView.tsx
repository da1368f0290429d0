// A public group as someone outside it sees it: what it is, its public rides,
// and Join.

import type { Group } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRides } from '../../hooks/rides/useRides';
import { useJoinPublicGroupMutation } from '../../services/groups/groups';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SectionHeader from '../basics/SectionHeader';
import Button from '../controls/Button';
import Screen from '../layout/Screen';
import PagedList from '../lists/PagedList';
import ReportMenu from '../reports/ReportMenu';
import RideRow from '../rides/lists/RideRow';
import FailureNotice from '../states/FailureNotice';
import GroupAbout from './GroupAbout';

interface VisitorViewProps {
  group: Group;
}

export default function VisitorView({ group }: VisitorViewProps): ReactElement {
  const { t } = useTranslation();
  const [join, { error, isLoading }] = useJoinPublicGroupMutation();
  return (
    <Screen
      scrolls={false}
      actions={
        <ReportMenu
          title={group.name}
          target={{ kind: 'group', targetId: group.id }}
        />
      }
      footer={
        <>
          <AppText variant="small" color="quiet" centered>
            {t('groups.join.benefits')}
          </AppText>
          <FailureNotice error={error} />
          <Button
            label={t('groups.join.confirm')}
            busy={isLoading}
            onPress={() => join(group.id)}
          />
        </>
      }
    >
      <PagedList
        query={useRides({
          scope: 'group',
          groupId: group.id,
          when: 'upcoming',
        })}
        keyOf={ride => ride.id}
        renderItem={ride => <RideRow ride={ride} />}
        header={
          <View style={styles.header}>
            <GroupAbout group={group} />
            <SectionHeader title={t('groups.rides.public')} />
          </View>
        }
        empty={<AppText color="quiet">{t('groups.rides.nonePublic')}</AppText>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.l } });
