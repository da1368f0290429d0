// The way back to a route that was left unsaved in the builder.

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsavedDraft } from '../../store/routeDraft';
import Notice from '../states/Notice';

interface DraftNoticeProps {
  /** Shows it only for changes to this route. */
  routeId?: string;
}

export default function DraftNotice({
  routeId,
}: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useAppSelector(selectUnsavedDraft);
  if (!draft || (routeId && draft.id !== routeId)) return null;
  const { name } = draft;
  return (
    <Notice
      tone="accent"
      glyph={Pencil}
      message={
        name ? t('routes.draft.named', { name }) : t('routes.draft.unnamed')
      }
      action={{
        label: t('routes.draft.continue'),
        onPress: () => navigation.navigate('RouteBuilder'),
      }}
    />
  );
}
