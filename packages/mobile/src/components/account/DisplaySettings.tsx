// The part of Settings for units, language and app style.

import { APP_STYLES, LANGUAGES, UNITS, type Language } from '@softpedal/shared';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useMe } from '../../hooks/useMe';
import { useAppSelector } from '../../hooks/useStore';
import { changeProfile, changeSettings } from '../../outbox/accountChanges';
import { selectSettings } from '../../store/account';
import SectionHeader from '../basics/SectionHeader';
import ChoiceSetting from './ChoiceSetting';

/** Never translated, so that a rider lost in another language finds their own. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  nl: 'Nederlands',
};

export default function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const me = useMe();
  const settings = useAppSelector(selectSettings);
  return (
    <View>
      <SectionHeader title={t('account.settings.display')} />
      <ChoiceSetting
        glyph={Ruler}
        title={t('signIn.units')}
        options={UNITS.map(value => ({ value, label: t(`signIn.${value}`) }))}
        value={me.units}
        onChange={units => changeProfile(outbox, { units })}
      />
      <ChoiceSetting
        glyph={Languages}
        title={t('account.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={me.language}
        onChange={language => changeProfile(outbox, { language })}
      />
      <ChoiceSetting
        glyph={SunMoon}
        title={t('account.style.title')}
        options={APP_STYLES.map(value => ({
          value,
          label: t(`account.style.${value}`),
        }))}
        value={settings.style}
        onChange={style => changeSettings(outbox, { style })}
      />
    </View>
  );
}
