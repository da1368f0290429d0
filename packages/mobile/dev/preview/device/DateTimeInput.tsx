// The browser's own date and time inputs.

import { MINUTE_MS } from '@softpedal/shared';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from '../../../src/device/system';
import { fonts, themes } from '../../../src/theme/tokens';

function localParts(moment: Date): { date: string; time: string } {
  const text = new Date(
    moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS
  ).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export default function DateTimeInput({
  mode,
  value,
  dark,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps): ReactElement {
  const parts = localParts(value);
  const scheme = dark ? 'dark' : 'light';
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      onChange={({ target }) => {
        const next = { ...parts, [mode]: target.value };
        if (target.value) onChange(new Date(`${next.date}T${next.time}`));
      }}
      style={{
        height: 44,
        padding: '0 10px',
        border: 0,
        borderRadius: 12,
        font: `15px ${fonts.medium}`,
        colorScheme: scheme,
        background: themes[scheme].colors.tile,
      }}
    />
  );
}
