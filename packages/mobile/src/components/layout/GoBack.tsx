// The way back, at the top of every screen that is not a tab.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTab } from '../../hooks/useBottomInset';
import RoundButton from '../controls/RoundButton';

interface GoBackProps {
  look: 'tile' | 'floating';
}

export default function GoBack({ look }: GoBackProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsTab() || !navigation.canGoBack()) return null;
  return (
    <RoundButton
      look={look}
      glyph={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
