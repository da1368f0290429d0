// The two choices at the top of the Coffee tab: which route, and leaving when.

import type { RideSummary } from '@softpedal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import type { Outing, OutingChoice } from '../../../hooks/stops/useOuting';
import { useFormat } from '../../../hooks/useFormat';
import { spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';
import Touchable from '../../controls/Touchable';
import Sheet from '../../layout/Sheet';
import ChoiceRow from '../../lists/ChoiceRow';
import RoutePickerSheet from '../../routes/library/RoutePickerSheet';

interface OutingChooserProps {
  outing: Outing;
  routeName?: string;
  onChoose(choice: OutingChoice): void;
}

export default function OutingChooser({
  outing: { routeId, rideId, ride, rides },
  routeName,
  onChoose,
}: OutingChooserProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'routes' | 'rides' | null>(null);
  const close = (): void => setSheet(null);

  function startOf({ startsAt, timeZone }: RideSummary): string {
    return t('stops.leaving.at', {
      day: format.day(startsAt, timeZone),
      time: format.time(startsAt, timeZone),
    });
  }

  function leaveWith(chosenId: string | null): void {
    close();
    onChoose({ routeId, rideId: chosenId });
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('routes.choose')}
        onPress={() => setSheet('routes')}
        style={[styles.choice, styles.shrinks]}
      >
        <AppText variant="heading" numberOfLines={1} style={styles.shrinks}>
          {routeName ?? t('routes.choose')}
        </AppText>
        <Icon glyph={ChevronDown} />
      </Touchable>
      <Touchable
        accessibilityHint={t('stops.leaving.title')}
        onPress={() => setSheet('rides')}
        style={styles.choice}
      >
        <Icon glyph={Clock} color="accent" size={16} />
        <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
          {ride ? startOf(ride) : t('stops.leaving.now')}
        </AppText>
      </Touchable>

      {sheet === 'routes' && (
        <RoutePickerSheet
          chosenId={routeId}
          onPick={route => onChoose({ routeId: route.id })}
          onClose={close}
        />
      )}
      {sheet === 'rides' && (
        <Sheet title={t('stops.leaving.title')} onClose={close}>
          <AppText color="quiet">{t('stops.leaving.why')}</AppText>
          <View role="radiogroup">
            <ChoiceRow
              title={t('stops.leaving.now')}
              chosen={!rideId}
              onPress={() => leaveWith(null)}
            />
            {rides.map(each => (
              <ChoiceRow
                key={each.id}
                title={each.title}
                detail={joinFacts([startOf(each), each.route?.name])}
                chosen={each.id === rideId}
                onPress={() => leaveWith(each.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: target.thumb,
  },
  shrinks: { flexShrink: 1 },
});
