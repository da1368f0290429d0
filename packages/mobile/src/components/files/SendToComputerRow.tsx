// Hands a route to a bike computer's own app, as a file through the share sheet.

import {
  FILE_FORMATS,
  type FileFormat,
  type RouteOutline,
} from '@softpedal/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useShareFile } from '../../hooks/files/useShareFile';
import AppText from '../basics/AppText';
import Sheet from '../layout/Sheet';
import Row from '../lists/Row';

interface SendToComputerRowProps {
  route: Pick<RouteOutline, 'id' | 'name'>;
}

export default function SendToComputerRow({
  route,
}: SendToComputerRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const shareFile = useShareFile();
  const [step, setStep] = useState<'idle' | 'choosing' | 'sending'>('idle');

  async function send(format: FileFormat): Promise<void> {
    setStep('sending');
    await shareFile(`/routes/${route.id}`, route.name, format);
    setStep('idle');
  }

  return (
    <>
      <Row
        glyph={Navigation}
        title={t('files.send.title')}
        detail={t('files.send.detail')}
        aria-busy={step === 'sending'}
        chevron={step !== 'sending'}
        trailing={
          step === 'sending' && <ActivityIndicator color={colors.quiet} />
        }
        onPress={() => setStep('choosing')}
      />
      {step === 'choosing' && (
        <Sheet title={t('files.send.title')} onClose={() => setStep('idle')}>
          <View>
            {FILE_FORMATS.map(format => (
              <Row
                key={format}
                chevron
                title={t(`files.send.${format}.title`)}
                detail={t(`files.send.${format}.detail`)}
                onPress={() => send(format)}
              />
            ))}
          </View>
          <AppText variant="small" color="quiet">
            {t('files.send.hint')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
