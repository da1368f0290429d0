// One rider of "Everyone home", whom a leader can tick off or call.

import { useNavigation } from '@react-navigation/native';
import { isAccountedFor, type HomeCheck } from '@softpedal/shared';
import Circle from 'lucide-react-native/icons/circle';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { FACT_SEPARATOR } from '../../../helpers/facts';
import { useAttempt } from '../../../hooks/useAttempt';
import { useCall } from '../../../hooks/useCall';
import { useFormat } from '../../../hooks/useFormat';
import { useTickOffMutation } from '../../../services/rides/rides';
import { tones } from '../../../theme/tones';
import AppText from '../../basics/AppText';
import Avatar from '../../basics/Avatar';
import Icon from '../../basics/Icon';
import RoundButton from '../../controls/RoundButton';
import MenuSheet from '../../layout/MenuSheet';
import Row from '../../lists/Row';
import { HOME_TONES, homeStandingOf } from './homeStandings';

interface HomeCheckRowProps {
  rideId: string;
  check: HomeCheck;
}

export default function HomeCheckRow({
  rideId,
  check,
}: HomeCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const attempt = useAttempt();
  const call = useCall();
  const format = useFormat();
  const navigation = useNavigation();
  const [tickOff] = useTickOffMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { userId, displayName: name, phone, emergencyContact } = check;
  const standing = homeStandingOf(check);
  const needsTick = !check.sos && !isAccountedFor(check);
  const setTick = (tick: HomeCheck['tick']): Promise<boolean> =>
    attempt(tickOff({ id: rideId, userId, tick }).unwrap());

  function lastNews(at: string): string {
    const [day, time] = [format.day(at), format.time(at)];
    const when =
      day === format.day(clock.now()) ? time : t('rides.when', { day, time });
    return standing === 'finished' ? when : t('rides.home.heardAt', { when });
  }

  return (
    <>
      <Row
        leading={<Avatar {...check} id={userId} />}
        title={name}
        detail={
          <>
            <AppText variant="label" color={tones[HOME_TONES[standing]].ink}>
              {t(`rides.home.standings.${standing}`)}
            </AppText>
            {check.at && FACT_SEPARATOR + lastNews(check.at)}
          </>
        }
        trailing={
          Boolean(phone ?? emergencyContact) && (
            <Icon glyph={Phone} color="accent" />
          )
        }
        control={
          needsTick && (
            <RoundButton
              glyph={Circle}
              label={t('rides.home.tickOff', { name })}
              onPress={() => setTick('home')}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsOpen(false)}
          items={[
            phone !== null && {
              glyph: Phone,
              label: t('safety.sos.callName', { name: phone }),
              onPress: () => call(phone),
            },
            emergencyContact !== null && {
              glyph: HeartPulse,
              label: t('rides.home.callContact', {
                name: emergencyContact.name,
              }),
              onPress: () => call(emergencyContact.phone),
            },
            needsTick && {
              glyph: House,
              label: t('rides.home.markHome'),
              onPress: () => setTick('home'),
            },
            needsTick && {
              glyph: UserX,
              label: t('rides.home.standings.absent'),
              onPress: () => setTick('absent'),
            },
            check.tick !== null && {
              glyph: Undo2,
              label: t('rides.home.untick'),
              onPress: () => setTick(null),
            },
            {
              glyph: User,
              label: t('rides.home.profile'),
              onPress: () => navigation.navigate('Rider', { userId }),
            },
          ]}
        />
      )}
    </>
  );
}
