// What my groups know of a stop, and the way to add to it.

import { useNavigation } from '@react-navigation/native';
import type { Poi } from '@softpedal/shared';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useFormat } from '../../../hooks/useFormat';
import MenuSheet from '../../layout/MenuSheet';
import Row from '../../lists/Row';

interface StopNotesProps {
  stop: Poi;
}

export default function StopNotes({
  stop: { id: poiId, notes },
}: StopNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const groups = useMyGroups().currentData ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const withoutNote = groups.filter(group =>
    notes.every(({ groupId }) => groupId !== group.id)
  );
  const [first, second] = withoutNote;

  function edit(groupId: string): void {
    navigation.navigate('StopNote', { poiId, groupId });
  }

  if (notes.length === 0 && !first) return null;
  return (
    <View>
      {notes.map(({ groupId, groupName, seats, remark, author, updatedAt }) => (
        <Row
          key={groupId}
          chevron
          glyph={Users}
          title={t('stops.reasons.knownToGroup', { group: groupName })}
          detail={[
            remark,
            seats && t('stops.notes.roomFor', { seats }),
            joinFacts([author?.displayName, format.date(updatedAt)]),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => edit(groupId)}
        />
      ))}
      {first && (
        <Row
          chevron
          glyph={NotebookPen}
          title={t('stops.notes.add')}
          detail={t('stops.notes.addDetail')}
          onPress={() => (second ? setIsChoosing(true) : edit(first.id))}
        />
      )}
      {isChoosing && (
        <MenuSheet
          title={t('stops.notes.add')}
          onClose={() => setIsChoosing(false)}
          items={withoutNote.map(({ id, name }) => ({
            label: name,
            glyph: Users,
            onPress: () => edit(id),
          }))}
        />
      )}
    </View>
  );
}
