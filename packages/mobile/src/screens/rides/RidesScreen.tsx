// The Rides tab: mine, those I am invited to, and public ones nearby.

import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../components/controls/RoundButton';
import Segmented from '../../components/controls/Segmented';
import Screen from '../../components/layout/Screen';
import MyRides from '../../components/rides/lists/MyRides';
import NearbyRides from '../../components/rides/lists/NearbyRides';
import { RIDE_TABS, type RideTab } from '../../components/rides/lists/NoRides';
import RideList from '../../components/rides/lists/RideList';
import { useImport } from '../../context/ImportContext';
import { INVITED } from '../../services/rides/rides';
import { gutter, spacing } from '../../theme/tokens';

export default function RidesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickFile } = useImport();
  const [tab, setTab] = useState<RideTab>('mine');

  return (
    <Screen
      title={t('common.tabs.rides')}
      scrolls={false}
      actions={
        <View style={styles.actions}>
          <RoundButton
            glyph={FileUp}
            label={t('files.import')}
            onPress={pickFile}
          />
          <RoundButton
            look="primary"
            glyph={Plus}
            label={t('rides.editor.new')}
            onPress={() => navigation.navigate('RideEditor', {})}
          />
        </View>
      }
    >
      <View style={styles.tabs}>
        <Segmented<RideTab>
          options={RIDE_TABS.map(value => ({
            value,
            label: t(`rides.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'mine' && <MyRides />}
      {tab === 'invited' && <RideList search={INVITED} empty="invited" />}
      {tab === 'nearby' && <NearbyRides />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.s },
  tabs: { paddingHorizontal: gutter, paddingVertical: spacing.xs },
});
