// My speed and what is left of the route, large enough to read on the bars. A tap,
// or having no route, shows what I have ridden instead.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuideView } from '../../../store/riding/live';
import { selectReadings } from '../../../store/riding/readings';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Touchable from '../../controls/Touchable';

/** Tiles are equal until a figure, such as "1:17:05", needs more room. */
const USUAL_CHARACTERS = 5;

interface OwnFiguresProps {
  rideId: string;
}

interface FigureProps {
  value: string;
  caption: string;
  spoken: string;
}

function Figure({ value, caption, spoken }: FigureProps): ReactElement {
  const { colors } = useAppearance();
  const isShort = useIsShort();
  const flex = Math.max(value.length, USUAL_CHARACTERS);
  return (
    <View
      accessible
      aria-label={spoken}
      style={[styles.tile, { flex, backgroundColor: colors.tile }]}
    >
      <AppText
        variant={isShort ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText variant="tiny" color="quiet" numberOfLines={1}>
        {caption}
      </AppText>
    </View>
  );
}

export default function OwnFigures({ rideId }: OwnFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { speedKmh, totals } = useAppSelector(selectReadings);
  const { outlook } = useAppSelector(state => selectGuideView(state, rideId));
  const [showsRidden, setShowsRidden] = useState(false);
  const time = format.stopwatch(totals.movingSeconds);

  const speed = (
    <Figure
      value={format.speedFigure(speedKmh)}
      caption={format.speedUnit}
      spoken={t('dashboard.figures.speed', { speed: format.speed(speedKmh) })}
    />
  );
  const ridden = (
    <>
      <Figure
        value={format.distanceFigure(totals.distanceM)}
        caption={format.distanceUnit}
        spoken={t('dashboard.figures.distance', {
          distance: format.distance(totals.distanceM),
        })}
      />
      <Figure
        value={time}
        caption={t('dashboard.figures.moving')}
        spoken={t('dashboard.figures.movingTime', { time })}
      />
    </>
  );
  if (!outlook)
    return (
      <View style={styles.row}>
        {speed}
        {ridden}
      </View>
    );

  const backAt = format.time(outlook.finishAt);
  const ahead = (
    <>
      <Figure
        value={format.distanceFigure(outlook.remainingM)}
        caption={t('dashboard.figures.toGo', { unit: format.distanceUnit })}
        spoken={t('dashboard.turns.toGo', {
          distance: format.distance(outlook.remainingM),
        })}
      />
      <Figure
        value={backAt}
        caption={t('dashboard.figures.backAbout')}
        spoken={t('dashboard.figures.backAt', { time: backAt })}
      />
    </>
  );
  return (
    <Touchable style={styles.row} onPress={() => setShowsRidden(!showsRidden)}>
      {speed}
      {showsRidden ? ridden : ahead}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.s,
    borderRadius: radius.m,
  },
  value: { fontVariant: ['tabular-nums'] },
});
