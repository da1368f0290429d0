// Takes back the last change to the route in the builder.

import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { changeUndone, selectDraft } from '../../../store/routeDraft';
import RoundButton from '../../controls/RoundButton';

export default function UndoButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { past } = useAppSelector(selectDraft);
  return (
    <RoundButton
      repeats
      look="floating"
      glyph={Undo2}
      label={t('routes.builder.undo')}
      disabled={past.length === 0}
      onPress={() => dispatch(changeUndone())}
    />
  );
}
