// My guidance, at the top of the map.

import type { ReactElement } from 'react';
import Banner from './Banner';
import { useGuidanceBanner } from './useGuidanceBanner';

interface TurnBannerProps {
  rideId: string;
}

export default function TurnBanner({
  rideId,
}: TurnBannerProps): ReactElement | null {
  const banner = useGuidanceBanner(rideId);
  return banner && <Banner {...banner} />;
}
