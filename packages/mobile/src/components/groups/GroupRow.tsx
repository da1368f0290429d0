// One group in a list, which opens its page.

import { useNavigation } from '@react-navigation/native';
import type { Group } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../basics/Avatar';
import Badge from '../basics/Badge';
import Row from '../lists/Row';

interface GroupRowProps {
  group: Group;
}

export default function GroupRow({ group }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, visibility, memberCount: count, myRole } = group;
  return (
    <Row
      title={name}
      detail={t(`groups.summary.${visibility}`, { count })}
      leading={<Avatar id={id} displayName={name} />}
      trailing={
        myRole === 'admin' && <Badge label={t('groups.members.admin')} />
      }
      onPress={() => navigation.navigate('Group', { groupId: id })}
    />
  );
}
