// The community's rules, and the credit for the map data.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PrivacyLink from '../../components/account/PrivacyLink';
import Icon from '../../components/basics/Icon';
import Logo from '../../components/basics/Logo';
import SectionHeader from '../../components/basics/SectionHeader';
import Screen from '../../components/layout/Screen';
import Row from '../../components/lists/Row';
import { useDevice } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';

const RULES = ['respect', 'privacy', 'reporting', 'road'] as const;
const MAP_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const attempt = useAttempt();
  return (
    <Screen title={t('account.about.title')}>
      <Row
        leading={<Logo />}
        title={t('signIn.appName')}
        detail={t('signIn.tagline')}
      />
      <View>
        <SectionHeader title={t('account.about.rules')} />
        {RULES.map(rule => (
          <Row
            key={rule}
            title={t(`account.about.${rule}.name`)}
            detail={t(`account.about.${rule}.meaning`)}
          />
        ))}
      </View>
      <View>
        <SectionHeader title={t('account.about.credits')} />
        <Row
          role="link"
          title={t('common.mapCredit')}
          detail={t('account.about.licence')}
          trailing={<Icon glyph={ExternalLink} color="quiet" size={18} />}
          onPress={() => attempt(links.openWebPage(MAP_LICENCE_URL))}
        />
      </View>
      <PrivacyLink />
    </Screen>
  );
}
