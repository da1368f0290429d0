// The rows that lead to each of a group's settings.

import { useNavigation } from '@react-navigation/native';
import type { Group } from '@softpedal/shared';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { METRES_PER_UNIT } from '../../../helpers/units';
import { useFormat } from '../../../hooks/useFormat';
import Sheet from '../../layout/Sheet';
import Row from '../../lists/Row';
import TargetForm from './TargetForm';

interface SettingRowsProps {
  group: Group;
}

const PAGES = [
  { screen: 'GroupInvite', glyph: UserPlus, title: 'groups.invite.title' },
  { screen: 'GroupEditor', glyph: Pencil, title: 'groups.editor.editTitle' },
  { screen: 'PaceBands', glyph: Gauge, title: 'groups.pace.title' },
  { screen: 'GroupChannels', glyph: Hash, title: 'groups.channels.manage' },
] as const;

export default function SettingRows({ group }: SettingRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [isSettingTarget, setIsSettingTarget] = useState(false);
  const close = (): void => setIsSettingTarget(false);
  return (
    <>
      {PAGES.map(({ screen, glyph, title }) => (
        <Row
          key={screen}
          chevron
          glyph={glyph}
          title={t(title)}
          onPress={() => navigation.navigate(screen, { groupId: group.id })}
        />
      ))}
      <Row
        chevron
        glyph={Target}
        title={t('groups.goal.target')}
        detail={format.wholeDistance(group.weeklyGoalKm * METRES_PER_UNIT.km)}
        onPress={() => setIsSettingTarget(true)}
      />
      {isSettingTarget && (
        <Sheet title={t('groups.goal.target')} onClose={close}>
          <TargetForm group={group} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
