// The account's passkeys.

import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddPasskey from '../../components/account/AddPasskey';
import PasskeyRow from '../../components/account/PasskeyRow';
import AppText from '../../components/basics/AppText';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import Loaded from '../../components/states/Loaded';
import { useListPasskeysQuery } from '../../services/account/passkeys';

export default function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListPasskeysQuery();
  return (
    <Screen title={t('account.passkeys.title')} footer={<AddPasskey />}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              glyph={KeyRound}
              title={t('account.passkeys.empty')}
              message={t('account.passkeys.intro')}
            />
          ) : (
            <>
              <AppText color="quiet">{t('account.passkeys.intro')}</AppText>
              <View>
                {items.map(passkey => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </View>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
