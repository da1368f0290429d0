// A route's name and who may find it. What is typed goes into the draft.

import { zodResolver } from '@hookform/resolvers/zod';
import { newRoute } from '@softpedal/shared';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../../hooks/useDebounced';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  draftDescribed,
  selectDraft,
  type RouteDescription,
} from '../../../store/routeDraft';
import Button from '../../controls/Button';
import FormField from '../../controls/FormField';
import VisibilityRows from '../../lists/VisibilityRows';

interface SaveRouteFormProps {
  onSave(description: RouteDescription): Promise<void>;
}

const descriptionForm = newRoute.pick({ name: true, visibility: true });

export default function SaveRouteForm({
  onSave,
}: SaveRouteFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const { control, formState, handleSubmit, setValue, watch } =
    useForm<RouteDescription>({
      resolver: zodResolver(descriptionForm),
      defaultValues: { name: draft.name, visibility: draft.visibility },
    });
  const name = useDebounced(watch('name'));
  const visibility = watch('visibility');

  useEffect(() => {
    dispatch(draftDescribed({ name, visibility }));
  }, [dispatch, name, visibility]);

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('routes.save.name')}
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <VisibilityRows
        value={visibility}
        wordsFor={value => ({
          title: t(`routes.visibility.${value}`),
          detail: t(`routes.save.${value}`),
        })}
        onChange={value => setValue('visibility', value)}
      />
      <Button
        label={t('common.save')}
        busy={formState.isSubmitting}
        onPress={handleSubmit(onSave)}
      />
    </>
  );
}
