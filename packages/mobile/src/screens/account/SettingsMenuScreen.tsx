// Everything that the rider can set. A change shows at once, and reaches the
// account when there is signal.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DisplaySettings from '../../components/account/DisplaySettings';
import ExportRow from '../../components/account/ExportRow';
import PhoneSettings from '../../components/account/PhoneSettings';
import SafetySettings from '../../components/account/SafetySettings';
import Avatar from '../../components/basics/Avatar';
import Badge from '../../components/basics/Badge';
import SectionHeader from '../../components/basics/SectionHeader';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import CalendarRow from '../../components/links/CalendarRow';
import Row from '../../components/lists/Row';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';

export default function SettingsMenuScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { signOut, isBusy } = useSignOut();

  return (
    <Screen title={t('account.settings.title')}>
      <Row
        chevron
        leading={<Avatar {...me} size={56} />}
        title={me.displayName}
        detail={t('account.profile.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <DisplaySettings />
      <SafetySettings />
      <PhoneSettings />
      <View>
        <SectionHeader title={t('account.settings.account')} />
        <Row
          chevron
          glyph={BadgeCheck}
          title={t('account.subscription.title')}
          detail={t(`account.tiers.${me.tier}`)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <Row
          chevron
          glyph={KeyRound}
          title={t('account.passkeys.title')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <CalendarRow />
        <ExportRow />
        <Row
          chevron
          color="danger"
          glyph={Trash}
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
      <View>
        <SectionHeader title={t('account.settings.help')} />
        <Row
          chevron
          glyph={LifeBuoy}
          title={t('account.support.title')}
          trailing={
            me.tier === 'plus' && (
              <Badge label={t('account.support.priority')} />
            )
          }
          onPress={() => navigation.navigate('Support')}
        />
        <Row
          chevron
          glyph={Info}
          title={t('account.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </View>
      <Button
        look="secondary"
        glyph={LogOut}
        label={t('account.signOut.label')}
        busy={isBusy}
        onPress={signOut}
      />
    </Screen>
  );
}
