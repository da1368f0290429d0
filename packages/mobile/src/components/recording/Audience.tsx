// Says who will see the rider once they start.

import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectPrivacyChangeFailed } from '../../outbox/positionHold';
import { selectSettings } from '../../store/account';
import AppText from '../basics/AppText';
import Notice from '../states/Notice';

export default function Audience(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareDefault } = useAppSelector(selectSettings);

  if (useAppSelector(selectPrivacyChangeFailed)) {
    return (
      <Notice
        tone="warning"
        glyph={EyeOff}
        message={t('recording.uploads.privacyFailed')}
        action={{
          label: t('recording.uploads.view'),
          onPress: () => navigation.navigate('Uploads'),
        }}
      />
    );
  }
  return (
    <AppText variant="small" color="quiet" centered>
      {t(`recording.audience.${shareDefault}`)}
    </AppText>
  );
}
