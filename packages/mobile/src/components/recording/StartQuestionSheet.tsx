// What the rider should know or decide before a ride starts.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import type { StartQuestion } from '../../hooks/recording/useStartFlow';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Sheet from '../layout/Sheet';
import Row from '../lists/Row';

const NEEDS = [
  { name: 'location', glyph: MapPin },
  { name: 'background', glyph: Smartphone },
  { name: 'notifications', glyph: Bell },
] as const;

interface StartQuestionSheetProps {
  question: Exclude<StartQuestion, 'early'>;
  onProceed(): void;
  onClose(): void;
}

export default function StartQuestionSheet({
  question,
  onProceed,
  onClose,
}: StartQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const navigation = useNavigation();
  const title = t(`recording.ask.${question}.title`);
  const proceedLabel = t(`recording.ask.${question}.proceed`);

  if (question === 'permissions') {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>
          {NEEDS.map(({ name, glyph }) => (
            <Row
              key={name}
              glyph={glyph}
              title={t(`recording.needs.${name}.title`)}
              detail={t(`recording.needs.${name}.reason`)}
            />
          ))}
        </View>
        <Button label={proceedLabel} onPress={onProceed} />
      </Sheet>
    );
  }

  function remedy(): void {
    onClose();
    if (question === 'zone') navigation.navigate('Zones', { addHere: true });
    else void links.openAppSettings();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="quiet">{t(`recording.ask.${question}.message`)}</AppText>
      <Button label={t(`recording.ask.${question}.remedy`)} onPress={remedy} />
      <Button look="secondary" label={proceedLabel} onPress={onProceed} />
    </Sheet>
  );
}
