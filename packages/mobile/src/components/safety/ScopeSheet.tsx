// Chooses what one follower may see, on accepting their request or later.

import type { RiderProfile } from '@softpedal/shared';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstName } from '../../helpers/names';
import { SCOPE_PARTS, USUAL_SCOPE } from '../../helpers/safety/scopes';
import { useAppSelector } from '../../hooks/useStore';
import {
  useAcceptFollowerMutation,
  useChangeScopeMutation,
} from '../../services/safety/follows';
import { selectSettings } from '../../store/account';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Sheet from '../layout/Sheet';
import SwitchRow from '../lists/SwitchRow';
import FailureNotice from '../states/FailureNotice';
import Notice from '../states/Notice';

const GLYPHS = { location: MapPin, speed: Gauge, power: Zap };

interface ScopeSheetProps {
  rider: RiderProfile;
  onClose(): void;
}

function ScopeForm({ rider, onClose }: ScopeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shareDefault } = useAppSelector(selectSettings);
  const [scope, setScope] = useState(rider.scope ?? USUAL_SCOPE);
  const accepting = useAcceptFollowerMutation();
  const changing = useChangeScopeMutation();
  const isRequest = rider.theirFollow === 'requested';
  const [grant, { error, isLoading }] = isRequest ? accepting : changing;

  async function save(): Promise<void> {
    const result = await grant({ userId: rider.id, scope });
    if (!result.error) onClose();
  }

  return (
    <>
      <AppText color="quiet">{t('safety.scope.intro')}</AppText>
      <View>
        {SCOPE_PARTS.map(part => (
          <SwitchRow
            key={part}
            glyph={GLYPHS[part]}
            title={t(`safety.scope.${part}`)}
            detail={part === 'location' && t('safety.scope.locationHint')}
            value={scope[part]}
            onChange={isShown => setScope({ ...scope, [part]: isShown })}
          />
        ))}
      </View>
      {shareDefault === 'none' && (
        <Notice message={t('safety.scope.sharingOff')} />
      )}
      <FailureNotice error={error} />
      <Button
        label={t(isRequest ? 'safety.rider.accept' : 'common.save')}
        busy={isLoading}
        onPress={save}
      />
    </>
  );
}

export default function ScopeSheet(props: ScopeSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = firstName(props.rider.displayName);
  return (
    <Sheet title={t('safety.scope.title', { name })} onClose={props.onClose}>
      <ScopeForm {...props} />
    </Sheet>
  );
}
