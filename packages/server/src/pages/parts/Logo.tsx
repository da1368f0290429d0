// The app's mark.

import { logo, themes } from '@softpedal/shared';
import type { ReactElement, SVGProps } from 'react';

const { accentFill, onFill } = themes.light.colors;

export default function Logo(props: SVGProps<SVGSVGElement>): ReactElement {
  return (
    <svg viewBox="0 0 100 100" {...props}>
      <rect width={100} height={100} rx={24} fill={accentFill} />
      <path
        d={logo.road}
        fill="none"
        stroke={onFill}
        strokeWidth={logo.roadWidth}
        strokeLinecap="round"
      />
      {logo.riders.map(rider => (
        <circle key={rider.cx} {...rider} fill={onFill} />
      ))}
    </svg>
  );
}
