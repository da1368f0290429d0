// A route's name and who may find it. What is typed goes into the draft.

import { zodResolver } from '@hookform/resolvers/zod';
import { newRoute } from '@softpedal/shared';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettled } from '../../../hooks/useSettled';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  draftDescribed,
  selectDraft,
  type RouteDescription,
} from '../../../store/routeDraft';
import Button from '../../controls/Button';
import FormField from '../../controls/FormField';
import ChoiceRow from '../../lists/ChoiceRow';

interface SaveRouteFormProps {
  onSave(description: RouteDescription): Promise<void>;
}

const descriptionForm = newRoute.pick({ name: true, visibility: true });

const VISIBILITIES = [
  { value: 'private', glyph: Lock },
  { value: 'public', glyph: Globe },
] as const;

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
  const name = useSettled(watch('name'));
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
      <View role="radiogroup">
        {VISIBILITIES.map(({ value, glyph }) => (
          <ChoiceRow
            key={value}
            glyph={glyph}
            title={t(`routes.visibility.${value}`)}
            detail={t(`routes.save.${value}`)}
            chosen={value === visibility}
            onPress={() => setValue('visibility', value)}
          />
        ))}
      </View>
      <Button
        label={t('common.save')}
        busy={formState.isSubmitting}
        onPress={handleSubmit(onSave)}
      />
    </>
  );
}
