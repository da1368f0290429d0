// A search box that floats in a map's header, with the places it finds below it.

import { skipToken } from '@reduxjs/toolkit/query';
import { SEARCH_CHARACTERS, type LatLng, type Place } from '@softpedal/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useDebounced } from '../../hooks/useDebounced';
import { useSearchPlacesQuery } from '../../services/routes/places';
import { floatingShadow, radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SearchField from '../forms/SearchField';
import Row from '../lists/Row';
import FailureNotice from '../states/FailureNotice';
import Spinner from '../states/Spinner';

interface PlaceSearchProps {
  /** Places near here come first. */
  near?: LatLng | null;
  onPick(place: Place): void;
  /** A button after the box. The places found reach under it. */
  trailing?: ReactNode;
}

/** The keyboard takes most of the rest. */
const RESULTS_SHARE = 0.33;

export default function PlaceSearch({
  near,
  onPick,
  trailing,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const maxHeight = useWindowDimensions().height * RESULTS_SHARE;
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    q ? { q, lat: near?.lat, lng: near?.lng } : skipToken
  );

  function pick(place: Place): void {
    Keyboard.dismiss();
    setText('');
    onPick(place);
  }

  function results(): ReactElement | ReactElement[] {
    if (error) return <FailureNotice error={error} onRetry={refetch} />;
    if (data?.items.length) {
      return data.items.map((place, index) => {
        const [name = '', ...whereabouts] = place.label.split(', ');
        return (
          <View key={index} style={styles.result}>
            <Row
              title={name}
              detail={
                whereabouts.join(', ') || t(`routes.search.kinds.${place.kind}`)
              }
              aria-label={place.label}
              onPress={() => pick(place)}
            />
          </View>
        );
      });
    }
    if (isFetching) return <Spinner />;
    return (
      <AppText variant="small" color="quiet" style={styles.nothing}>
        {t('routes.search.nothing')}
      </AppText>
    );
  }

  return (
    <View style={styles.frame}>
      <View style={styles.bar}>
        <View style={styles.box}>
          <SearchField
            floating
            label={t('routes.search.label')}
            maxLength={SEARCH_CHARACTERS}
            value={text}
            onChangeText={setText}
          />
        </View>
        {trailing}
      </View>
      {text !== '' && q !== '' && (
        <View style={[styles.card, { backgroundColor: colors.ground }]}>
          <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
            {results()}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.s },
  bar: { flexDirection: 'row', gap: spacing.s },
  box: { flex: 1 },
  card: { ...floatingShadow, borderRadius: radius.m },
  result: { paddingHorizontal: spacing.m },
  nothing: { padding: spacing.m },
});
