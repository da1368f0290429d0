// The builder's floating buttons: the loop, and a menu of the rest.

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOff from 'lucide-react-native/icons/repeat-off';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  closeLoop,
  isLoop,
  openLoop,
  reverseWaypoints,
} from '../../../helpers/routes/waypoints';
import { useEditWaypoints } from '../../../hooks/routes/useEditWaypoints';
import { useDiscardDraft } from '../../../hooks/routes/useOpenBuilder';
import { useLeave } from '../../../hooks/useLeave';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft } from '../../../store/routeDraft';
import RoundButton from '../../controls/RoundButton';
import MenuButton from '../../layout/MenuButton';

interface BuilderToolsProps {
  onShowAll(): void;
}

export default function BuilderTools({
  onShowAll,
}: BuilderToolsProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const edit = useEditWaypoints();
  const discardDraft = useDiscardDraft();
  const { waypoints, imported } = useAppSelector(selectDraft);
  const hasLegs = waypoints.length > 1;
  const isClosed = isLoop(waypoints);

  return (
    <>
      {hasLegs && (
        <RoundButton
          look="floating"
          glyph={isClosed ? RepeatOff : Repeat}
          label={t(`routes.builder.${isClosed ? 'openLoop' : 'closeLoop'}`)}
          onPress={() => edit(isClosed ? openLoop : closeLoop)}
        />
      )}
      {(waypoints.length > 0 || imported) && (
        <MenuButton
          look="floating"
          title={t('routes.builder.options')}
          items={[
            {
              label: t('routes.builder.reverse'),
              glyph: ArrowLeftRight,
              onPress: () => edit(reverseWaypoints),
            },
            {
              label: t('routes.builder.showAll'),
              glyph: Scan,
              onPress: onShowAll,
            },
            {
              label: t('routes.builder.discard'),
              glyph: Trash,
              destructive: true,
              onPress: async () => (await discardDraft()) && leave(),
            },
          ]}
        />
      )}
    </>
  );
}
