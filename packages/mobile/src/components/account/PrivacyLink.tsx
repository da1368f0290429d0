// Opens the server's privacy policy, in the app's language.

import { webLink } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import Button from '../controls/Button';

export default function PrivacyLink(): ReactElement {
  const { t, i18n } = useTranslation();
  const { links, network } = useDevice();
  const attempt = useAttempt();
  const url = `${webLink(network.serverUrl, 'privacy')}?lang=${i18n.language}`;
  return (
    <Button
      look="text"
      label={t('signIn.privacy')}
      onPress={() => attempt(links.openWebPage(url))}
    />
  );
}
