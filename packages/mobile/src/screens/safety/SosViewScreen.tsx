// What an emergency contact's link opens: one rider, read-only, with no account.

import { SOS_REFRESH_MS, type SosView } from '@softpedal/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import EmergencyCallRow from '../../components/sos/sheet/EmergencyCallRow';
import SosMap from '../../components/sos/SosMap';
import SosPlace from '../../components/sos/SosPlace';
import EmptyState from '../../components/states/EmptyState';
import Notice from '../../components/states/Notice';
import { useDevice } from '../../context/RuntimeContext';
import { toFailure } from '../../helpers/failure';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { useViewSosQuery } from '../../services/safety/sos';

interface LiveViewProps {
  view: SosView;
  isOutOfDate: boolean;
}

function LiveView({ view, isOutOfDate }: LiveViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = view.riderName || t('safety.view.unnamed');
  const isOk = view.status === 'cleared';

  const details = (
    <>
      <View>
        <AppText
          role="heading"
          variant="heading"
          color={isOk ? 'good' : 'danger'}
        >
          {t(isOk ? 'safety.view.isOk' : 'safety.view.needsHelp', { name })}
        </AppText>
        <AppText variant="small" color="quiet">
          {t('safety.view.alertedAt', {
            day: format.day(view.alertedAt),
            time: format.time(view.alertedAt),
          })}
        </AppText>
      </View>
      {view.status === 'located' ? (
        <SosPlace position={view.position} />
      ) : (
        <AppText>{t(`safety.view.noPosition.${view.status}`)}</AppText>
      )}
      {/* Above the place, it would push that out of a small phone's sheet. */}
      {isOutOfDate && (
        <Notice
          tone="warning"
          glyph={CloudOff}
          message={t('safety.view.outOfDate')}
        />
      )}
      {!isOk && <EmergencyCallRow />}
    </>
  );

  if (!view.position)
    return <Screen title={t('safety.sos.button')}>{details}</Screen>;
  return (
    <SosMap name={name} position={view.position}>
      {details}
    </SosMap>
  );
}

export default function SosViewScreen({
  route: { params },
}: ScreenProps<'SosView'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const query = useViewSosQuery(params.token);
  const { error, refetch } = query;
  const { code } = toFailure(error);
  const isDead = code === 'link_expired' || code === 'not_found';

  useEffect(() => {
    if (!isDead) return clock.every(SOS_REFRESH_MS, refetch);
  }, [clock, isDead, refetch]);

  if (isDead)
    return (
      <Screen>
        <EmptyState
          glyph={Link2Off}
          title={t(`safety.view.${code}.title`)}
          message={t(`safety.view.${code}.message`)}
        />
      </Screen>
    );
  return (
    <LoadedScreen query={query}>
      {view => <LiveView view={view} isOutOfDate={Boolean(error)} />}
    </LoadedScreen>
  );
}
