// The banner of the rider's own SOS. It stays until they say that they are OK,
// also after Finish, and draws nothing at other times.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useSosActions } from '../../hooks/safety/useSosActions';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectIsClearingSos,
  selectMySos,
  type MySos,
} from '../../store/safety';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Notice from '../states/Notice';
import SosSheet from './SosSheet';
import { sosHeadline, sosReach } from './sosStatus';

function Banner({ sos }: { sos: MySos }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { clear } = useSosActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <View style={[styles.banner, { backgroundColor: colors.dangerFill }]}>
      <Touchable
        aria-live="assertive"
        onPress={openSheet}
        style={styles.status}
      >
        <Icon glyph={Siren} color="onFill" size={24} />
        <View style={styles.words}>
          <AppText variant="strong" color="onFill">
            {sosHeadline(t, sos.receipt)}
          </AppText>
          <AppText variant="small" color="onFill">
            {sosReach(t, sos.receipt)}
          </AppText>
        </View>
      </Touchable>
      <Button
        look="secondary"
        label={t(sos.receipt ? 'safety.sos.clear' : 'safety.sos.call')}
        onPress={sos.receipt ? clear : openSheet}
        style={styles.action}
      />
      {isSheetOpen && (
        <SosSheet sos={sos} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

export default function SosPanel(): ReactElement | null {
  const { t } = useTranslation();
  const sos = useAppSelector(selectMySos);
  const isClearing = useAppSelector(selectIsClearingSos);
  if (sos) return <Banner sos={sos} />;
  if (!isClearing) return null;
  return (
    <Notice
      tone="warning"
      glyph={CloudOff}
      message={t('safety.sos.clearing')}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.s,
    borderRadius: radius.l,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: target.glove,
    paddingLeft: spacing.s,
  },
  words: { flex: 1 },
  action: { minHeight: target.glove, minWidth: target.glove, maxWidth: '40%' },
});
