// Switches for what can go wrong around a phone.

import { useSyncExternalStore, type ReactElement } from 'react';
import type { World, WorldState } from '../../standIns/world';

const SWITCHES = [
  { key: 'airplaneMode', label: 'Airplane mode' },
  { key: 'screenOn', label: 'Screen on' },
  { key: 'hasVoice', label: 'A voice is installed' },
  {
    key: 'grantsPermissions',
    label: 'Allow camera, microphone and notifications',
  },
] as const;

const CHOICES = [
  {
    key: 'radar',
    label: 'Radar',
    values: ['clear', 'vehicle', 'silent', 'outOfRange'],
  },
  {
    key: 'powerMeter',
    label: 'Power',
    values: ['pedalling', 'silent', 'outOfRange'],
  },
  {
    key: 'store',
    label: 'Checkout',
    values: ['active', 'cancelled', 'refused', 'unreachable'],
  },
] as const;

const LOCATION_ANSWERS: [WorldState['locationAnswer'], string][] = [
  ['always', 'Allow location'],
  ['whileInUse', 'Refuse in background'],
  ['refused', 'Refuse'],
];

interface ConditionsProps {
  world: World;
}

export default function Conditions({ world }: ConditionsProps): ReactElement {
  const state = useSyncExternalStore(world.subscribe, world.get);
  return (
    <section>
      <h2>Conditions</h2>
      {SWITCHES.map(({ key, label }) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({ target }) => world.set({ [key]: target.checked })}
          />
          {label}
        </label>
      ))}
      <p>
        {LOCATION_ANSWERS.map(([answer, label]) => (
          <label key={answer}>
            <input
              type="radio"
              checked={state.locationAnswer === answer}
              onChange={() =>
                world.set({
                  locationAnswer: answer,
                  locationPermission: answer,
                })
              }
            />
            {label}
          </label>
        ))}
      </p>
      {CHOICES.map(({ key, label, values }) => (
        <label key={key}>
          {label}{' '}
          <select
            value={state[key]}
            onChange={({ target }) => world.set({ [key]: target.value })}
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
