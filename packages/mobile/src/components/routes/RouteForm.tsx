// A route's name, and who may find it.

import { zodResolver } from '@hookform/resolvers/zod';
import { newRoute } from '@softpedal/shared';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useDebounced } from '../../hooks/useDebounced';
import type { RouteDescription } from '../../store/routeDraft';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import { useSheetGuard } from '../layout/useSheetGuard';
import ChoiceRow from '../lists/ChoiceRow';
import VisibilityRows from '../lists/VisibilityRows';

interface RouteFormProps {
  initial: RouteDescription;
  /** Hears of what is typed, to keep it. Keep it the same function. */
  onChange?(description: RouteDescription): void;
  onSave(description: RouteDescription): Promise<void>;
}

const descriptionForm = newRoute.pick({
  name: true,
  visibility: true,
  groupId: true,
});

export default function RouteForm({
  initial,
  onChange,
  onSave,
}: RouteFormProps): ReactElement {
  const { t } = useTranslation();
  const groups = useMyGroups().currentData ?? [];
  const { control, formState, handleSubmit, setValue, watch } =
    useForm<RouteDescription>({
      resolver: zodResolver(descriptionForm),
      defaultValues: initial,
    });
  useSheetGuard(!onChange && formState.isDirty);

  const name = useDebounced(watch('name'));
  const [visibility, groupId] = watch(['visibility', 'groupId']);

  useEffect(() => {
    onChange?.({ name, visibility, groupId });
  }, [onChange, name, visibility, groupId]);

  function shareWith(chosenId: string): void {
    setValue('visibility', 'group');
    setValue('groupId', chosenId);
  }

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
        value={visibility === 'group' ? null : visibility}
        wordsFor={value => ({
          title: t(`routes.visibility.${value}`),
          detail: t(`routes.save.${value}`),
        })}
        onChange={value => setValue('visibility', value)}
      >
        {groups.map(group => (
          <ChoiceRow
            key={group.id}
            glyph={Users}
            title={group.name}
            detail={t('routes.save.group')}
            chosen={visibility === 'group' && groupId === group.id}
            onPress={() => shareWith(group.id)}
          />
        ))}
      </VisibilityRows>
      <Button
        label={t('common.save')}
        busy={formState.isSubmitting}
        onPress={handleSubmit(onSave)}
      />
    </>
  );
}
