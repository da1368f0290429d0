// The form that plans or changes a ride. The meeting point and the invitees are
// chosen on screens of their own, which hand them back as this one's params.

import { zodResolver } from '@hookform/resolvers/zod';
import type { Ride } from '@softpedal/shared';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import {
  groupChoices,
  rideFormSchema,
  type Meeting,
  type RideForm,
} from '../../../helpers/rides/rideForm';
import { countInvitees, NOBODY } from '../../../helpers/rides/rides';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useChosenRoute } from '../../../hooks/rides/useChosenRoute';
import { useRouteTitle } from '../../../hooks/rides/useRouteTitle';
import type { ScreenProps } from '../../../navigation/types';
import FormField from '../../forms/FormField';
import Screen from '../../layout/Screen';
import Row from '../../lists/Row';
import FailureNotice from '../../states/FailureNotice';
import Notice from '../../states/Notice';
import AudienceFields from './AudienceFields';
import MeetingField from './MeetingField';
import PaceGroupsField from './PaceGroupsField';
import RepeatField from './RepeatField';
import RouteField from './RouteField';
import SaveRide from './SaveRide';
import StartField from './StartField';
import UsualBandsRow from './UsualBandsRow';

interface RideEditorProps extends ScreenProps<'RideEditor'> {
  /** Without one, it makes a new ride. */
  ride?: Ride;
  firstValues: RideForm;
  firstMeeting?: Meeting | null;
  /** The ride that it copies has a route which I may not use. */
  isRouteLeftOut?: boolean;
}

export default function RideEditor({
  ride,
  firstValues,
  firstMeeting,
  isRouteLeftOut,
  navigation,
  route: { params },
}: RideEditorProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [defaultValues] = useState(firstValues);
  const form = useForm<RideForm>({
    resolver: zodResolver(rideFormSchema(clock.now, ride)),
    defaultValues,
  });
  const { control, formState, watch } = form;
  const [groupId, paceGroups] = watch(['groupId', 'paceGroups']);

  const myGroups = useMyGroups();
  const groups = groupChoices(myGroups.currentData ?? [], ride);
  const group = groups.find(({ id }) => id === groupId);
  const bands = group?.paceBands ?? [];
  const routeId = paceGroups.find(paceGroup => paceGroup.routeId)?.routeId;
  const chosen = useChosenRoute(routeId);
  useRouteTitle(form, routeId ? chosen.query.currentData?.name : '');
  const meeting = params.meeting ?? firstMeeting ?? chosen.start;
  const { invitees = NOBODY } = params;
  const inviteeCount = countInvitees(invitees);
  const hasSeriesEnded = Boolean(ride?.seriesId) && !ride?.repeat;

  return (
    <FormProvider {...form}>
      <Screen
        title={t(ride ? 'rides.editor.edit' : 'rides.editor.new')}
        footer={
          <SaveRide
            ride={ride}
            meeting={meeting}
            isMeetingEdited={params.meeting !== undefined}
            invitees={invitees}
            disabled={!chosen.isReady}
          />
        }
      >
        <FormField
          control={control}
          name="title"
          label={t('rides.editor.title')}
          placeholder={t('rides.editor.titleExample')}
          enterKeyHint="done"
        />
        <StartField timeZone={ride?.timeZone} />
        {!hasSeriesEnded && <RepeatField saved={defaultValues.repeat} />}
        {isRouteLeftOut && !routeId && (
          <Notice message={t('planning.routeNotShared')} />
        )}
        <View>
          {paceGroups.length === 1 && <RouteField index={0} bands={bands} />}
          <MeetingField
            meeting={meeting}
            routeStart={chosen.start}
            isDue={formState.isSubmitted}
            onPress={() =>
              navigation.navigate('MeetingPoint', { meeting, routeId })
            }
            onChange={next => navigation.setParams({ meeting: next })}
          />
          {!ride && (
            <Row
              chevron
              glyph={UserPlus}
              title={t('rides.invite.title')}
              detail={
                inviteeCount > 0
                  ? t('rides.invite.chosen', { count: inviteeCount })
                  : t('rides.invite.who')
              }
              onPress={() => navigation.navigate('RideInvite', { invitees })}
            />
          )}
        </View>
        <AudienceFields
          groups={groups}
          areGroupsKnown={myGroups.currentData !== undefined}
        />
        <FailureNotice error={myGroups.error} onRetry={myGroups.refetch} />
        {group?.myRole === 'admin' && bands.length === 0 && (
          <UsualBandsRow groupId={group.id} />
        )}
        <PaceGroupsField bands={bands} saved={ride?.paceGroups ?? []} />
        <FormField
          multiline
          control={control}
          name="notes"
          label={t('planning.notes')}
          placeholder={t('planning.notesExample')}
        />
      </Screen>
    </FormProvider>
  );
}
