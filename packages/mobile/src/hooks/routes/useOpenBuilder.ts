// The builder holds one route at a time. These put another in its place, and
// ask first when that would lose work.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import {
  draftClosed,
  draftStarted,
  selectUnsavedDraft,
  type DraftStart,
} from '../../store/routeDraft';
import { useConfirm } from '../dialogs/useConfirm';

/** Gives false if the rider would rather keep their work. */
export function useDiscardDraft(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const confirm = useConfirm();
  return async () => {
    const mayDiscard =
      !selectUnsavedDraft(store.getState()) ||
      (await confirm({
        title: t('routes.draft.discardTitle'),
        message: t('routes.draft.discardMessage'),
        confirmLabel: t('common.discard.confirm'),
      }));
    if (mayDiscard) store.dispatch(draftClosed());
    return mayDiscard;
  };
}

/** Unsaved work on the same route carries on. */
export function useStartDraft(): (start: DraftStart) => Promise<boolean> {
  const { store } = useRuntime();
  const discardDraft = useDiscardDraft();
  return async start => {
    if (selectUnsavedDraft(store.getState())?.id === start.id) return true;
    if (!(await discardDraft())) return false;
    store.dispatch(draftStarted(start));
    return true;
  };
}

export function useOpenBuilder(): (start: DraftStart) => Promise<void> {
  const navigation = useNavigation();
  const startDraft = useStartDraft();
  return async start => {
    if (await startDraft(start)) navigation.navigate('RouteBuilder');
  };
}
