// The rider's own SOS in full: who it has reached, and every other way to get help.

import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSosActions } from '../../../hooks/safety/useSosActions';
import { useAppSelector } from '../../../hooks/useStore';
import { contactsToAlert } from '../../../runtime/sendSos';
import { selectContacts, type MySos } from '../../../store/safety/safety';
import { spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Button from '../../controls/Button';
import Sheet from '../../layout/Sheet';
import Notice from '../../states/Notice';
import EmergencyCallRow from './EmergencyCallRow';
import SosContactRow from './SosContactRow';
import SosPositionNotice from './SosPositionNotice';
import { sosHeadline, sosReachOnRide } from '../sosStatus';

interface SosSheetProps {
  sos: MySos;
  title?: string;
  onClose(): void;
}

export default function SosSheet({
  sos: { rideId, receipt, refusal },
  title,
  onClose,
}: SosSheetProps): ReactElement {
  const { t } = useTranslation();
  const { askToClear, text } = useSosActions();
  const contacts = useAppSelector(selectContacts);
  const toAlert = contactsToAlert(contacts);

  return (
    <Sheet title={title ?? sosHeadline(t, receipt)} onClose={onClose}>
      {receipt ? (
        <Notice
          tone={receipt.alertedCount > 0 ? 'good' : 'warning'}
          glyph={Users}
          message={sosReachOnRide(t, receipt)}
        />
      ) : (
        <Notice
          tone="danger"
          glyph={TriangleAlert}
          message={t(refusal ? 'safety.sos.refused' : 'safety.sos.waiting')}
        />
      )}
      <SosPositionNotice rideId={rideId} />
      {contacts?.length === 0 && (
        <Notice
          tone="warning"
          glyph={TriangleAlert}
          message={t('safety.sos.noContacts')}
        />
      )}
      {toAlert.length > 0 && (
        <Button
          glyph={MessageSquare}
          label={t(receipt ? 'safety.sos.textLink' : 'safety.sos.textPosition')}
          onPress={() => text(toAlert)}
          style={styles.button}
        />
      )}
      <View>
        <EmergencyCallRow />
        {contacts?.map(contact => (
          <SosContactRow key={contact.id} contact={contact} receipt={receipt} />
        ))}
      </View>
      {/* The words lie over the SOS button, so pressing it again ends nothing. */}
      <View style={styles.ending}>
        <Button
          look="secondary"
          label={t('safety.sos.clear')}
          onPress={askToClear}
          style={[styles.button, styles.half]}
        />
        <AppText variant="small" color="quiet" style={styles.half}>
          {t('safety.sos.staysOn')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: target.glove },
  ending: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  half: { flex: 1 },
});
