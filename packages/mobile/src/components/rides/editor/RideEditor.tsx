// The form that plans or changes a ride. The meeting point and the invitees are
// chosen on screens of their own, which hand them back as this one's params.

import { zodResolver } from '@hookform/resolvers/zod';
import type { Ride } from '@softpedal/shared';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import {
  blankRideForm,
  groupChoices,
  meetingOf,
  rideFormOf,
  rideFormSchema,
  type RideForm,
} from '../../../helpers/rideForm';
import { countInvitees, NOBODY } from '../../../helpers/rides';
import { useChosenRoute } from '../../../hooks/rides/useChosenRoute';
import { useMyGroups } from '../../../hooks/rides/useMyGroups';
import { useSaveRide } from '../../../hooks/rides/useSaveRide';
import { useZoneWarning } from '../../../hooks/safety/useZoneWarning';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useToast } from '../../../hooks/useToast';
import type { ScreenProps } from '../../../navigation/types';
import Button from '../../controls/Button';
import FormField from '../../controls/FormField';
import Screen from '../../layout/Screen';
import Row from '../../lists/Row';
import FailureNotice from '../../states/FailureNotice';
import AudienceFields from './AudienceFields';
import MeetingField from './MeetingField';
import RouteField from './RouteField';
import StartField from './StartField';

interface RideEditorProps extends ScreenProps<'RideEditor'> {
  ride?: Ride;
}

export default function RideEditor({
  ride,
  navigation,
  route: { params },
}: RideEditorProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const attempt = useAttempt();
  const toast = useToast();
  const mayShow = useZoneWarning();
  const { rideId, save } = useSaveRide(ride?.id);
  const { control, formState, getValues, handleSubmit, setValue, watch } =
    useForm<RideForm>({
      resolver: zodResolver(rideFormSchema(clock.now, ride?.startsAt)),
      defaultValues: ride
        ? rideFormOf(ride)
        : blankRideForm(clock.now(), params),
    });
  const [routeId, groupId, paceBand] = watch([
    'routeId',
    'groupId',
    'paceBand',
  ]);

  const myGroups = useMyGroups();
  const groups = groupChoices(myGroups.currentData ?? [], ride);
  const pace = groups
    .find(({ id }) => id === groupId)
    ?.paceBands.find(({ name }) => name === paceBand);
  const chosen = useChosenRoute(routeId);
  const meeting = params.meeting ?? (ride && meetingOf(ride)) ?? chosen.start;
  const { invitees = NOBODY } = params;
  const inviteeCount = countInvitees(invitees);
  const leave = useLeaveGuard(
    formState.isDirty || params.meeting !== undefined || inviteeCount > 0
  );

  // An untitled ride takes the name of its route.
  const routeName = chosen.query.currentData?.name;
  useEffect(() => {
    if (routeName && !getValues('title'))
      setValue('title', routeName, { shouldValidate: true });
  }, [getValues, routeName, setValue]);

  // The field at fault may be scrolled out of sight.
  const sayIncomplete = (): void => toast(t('rides.editor.incomplete'));

  async function submit(form: RideForm): Promise<void> {
    if (!meeting) return toast(t('rides.meeting.missing'));
    if (routeId && !(await mayShow(chosen.points))) return;
    const isAtStart =
      meeting.lat === chosen.start?.lat && meeting.lng === chosen.start.lng;
    if (!isAtStart && !(await mayShow([meeting]))) return;
    if (!(await attempt(save(form, meeting, invitees)))) return;
    if (ride) leave();
    else leave({ name: 'Ride', params: { rideId } });
  }

  return (
    <Screen
      title={t(ride ? 'rides.editor.edit' : 'rides.editor.new')}
      footer={
        <Button
          label={t('common.save')}
          busy={formState.isSubmitting}
          disabled={!chosen.isReady}
          onPress={handleSubmit(submit, sayIncomplete)}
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
      <StartField control={control} timeZone={ride?.timeZone} />
      <View>
        <RouteField control={control} query={chosen.query} pace={pace} />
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
      <AudienceFields control={control} groups={groups} />
      <FailureNotice error={myGroups.error} onRetry={myGroups.refetch} />
    </Screen>
  );
}
