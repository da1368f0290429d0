// The floating button that finds the rider, asking for permission if need be.

import type { LatLng } from '@softpedal/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useToast } from '../../hooks/useToast';
import RoundButton from '../controls/RoundButton';

interface LocateButtonProps {
  onFound(position: LatLng): void;
}

export default function LocateButton({
  onFound,
}: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { locate } = useMyPosition();
  const toast = useToast();

  async function find(): Promise<void> {
    const position = await locate();
    if (position) onFound(position);
    else toast(t('common.noLocation'));
  }

  return (
    <RoundButton
      look="floating"
      glyph={LocateFixed}
      label={t('common.myLocation')}
      onPress={find}
    />
  );
}
