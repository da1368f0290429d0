// What Finish asks during the rider's own SOS, since it stops their position.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSosActions } from '../../hooks/safety/useSosActions';
import type { MySos } from '../../store/safety/safety';
import { target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Sheet from '../layout/Sheet';

interface FinishInSosSheetProps {
  sos: MySos;
  onFinish(): void;
  onClose(): void;
}

export default function FinishInSosSheet({
  sos: { receipt },
  onFinish,
  onClose,
}: FinishInSosSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clear } = useSosActions();

  function clearAndFinish(): void {
    clear();
    onFinish();
  }

  return (
    <Sheet title={t('safety.sos.stillOn')} onClose={onClose}>
      <AppText>
        {t(receipt ? 'safety.sos.finish.sent' : 'safety.sos.finish.unsent')}
      </AppText>
      <Button
        look="secondary"
        label={t('safety.sos.finish.ok')}
        onPress={clearAndFinish}
        style={styles.button}
      />
      {receipt && (
        <Button
          look="secondary"
          label={t('safety.sos.finish.keepOn')}
          onPress={onFinish}
          style={styles.button}
        />
      )}
      {/* This one lies over Finish, so pressing there twice ends nothing. */}
      <Button
        label={t('safety.sos.finish.stay')}
        onPress={onClose}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: target.glove },
});
