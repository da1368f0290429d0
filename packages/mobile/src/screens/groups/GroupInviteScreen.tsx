// A group's invite, as a QR code and a link, with its expiry and Reset.

import type { Group } from '@softpedal/shared';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import AdminOnly from '../../components/groups/admin/AdminOnly';
import InviteCodeCard from '../../components/groups/admin/InviteCodeCard';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import { useDevice } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useResetInviteMutation } from '../../services/groups/groups';
import { spacing } from '../../theme/tokens';

function Invite({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { clock, sharing } = useDevice();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();
  const [resetInvite, { isLoading }] = useResetInviteMutation();
  const { name, inviteCode, inviteUrl: url, inviteExpiresAt: until } = group;
  const reset = (): Promise<boolean> => attempt(resetInvite(group.id).unwrap());

  async function askToReset(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.invite.resetQuestion'),
      message: t('groups.invite.resetWarning'),
      confirmLabel: t('groups.invite.reset'),
    });
    if (isSure) await reset();
  }

  if (!inviteCode || !url || !until || Date.parse(until) <= clock.now()) {
    return (
      <Screen title={t('groups.invite.title')}>
        <EmptyState
          glyph={TimerOff}
          title={t('groups.invite.expired')}
          message={t('groups.invite.expiredAdvice')}
          action={{ label: t('groups.invite.reset'), onPress: reset }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('groups.invite.title')}
      footer={
        <View style={styles.buttons}>
          <Button
            look="secondary"
            glyph={Copy}
            label={t('groups.invite.copy')}
            style={styles.button}
            onPress={() => {
              sharing.copy(url);
              toast(t('groups.invite.copied'));
            }}
          />
          <Button
            glyph={Share2}
            label={t('groups.invite.share')}
            style={styles.button}
            onPress={() =>
              attempt(sharing.shareText(t('groups.invite.text', { name, url })))
            }
          />
        </View>
      }
    >
      <InviteCodeCard name={name} code={inviteCode} url={url} />
      <AppText color="quiet" centered>
        {t('groups.invite.validUntil', {
          day: format.day(until),
          time: format.time(until),
        })}
      </AppText>
      <Button
        look="text"
        label={t('groups.invite.reset')}
        busy={isLoading}
        onPress={askToReset}
      />
    </Screen>
  );
}

export default function GroupInviteScreen({
  route,
}: ScreenProps<'GroupInvite'>): ReactElement {
  return (
    <AdminOnly {...route.params}>{group => <Invite group={group} />}</AdminOnly>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.s },
  button: { flex: 1 },
});
