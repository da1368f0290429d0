// The first tab: this week against the goal, a way to start, and what is planned.

import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/basics/AppText';
import RoundButton from '../../components/controls/RoundButton';
import Touchable from '../../components/controls/Touchable';
import ProfileButton from '../../components/home/ProfileButton';
import UpcomingRides from '../../components/home/UpcomingRides';
import WeekCard from '../../components/home/WeekCard';
import Screen from '../../components/layout/Screen';
import RideInProgress from '../../components/recording/RideInProgress';
import StartButton from '../../components/recording/StartButton';
import { firstName } from '../../helpers/names';
import { useProgress } from '../../hooks/home/useProgress';
import { useToday } from '../../hooks/home/useToday';
import { useMe } from '../../hooks/useMe';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const today = useToday();
  const progress = useProgress();

  return (
    <Screen
      title={
        <>
          <AppText variant="small" color="quiet">
            {today}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('home.greeting', { name: firstName(me.displayName) })}
          </AppText>
        </>
      }
      actions={
        <>
          <RoundButton
            glyph={Settings}
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ProfileButton />
        </>
      }
    >
      <Touchable
        accessibilityHint={t('home.cardHint')}
        onPress={() => navigation.navigate('Progress')}
      >
        <WeekCard progress={progress.currentData} />
      </Touchable>
      <RideInProgress />
      <StartButton />
      <UpcomingRides />
    </Screen>
  );
}
