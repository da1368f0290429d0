// Mounts the whole app on a test phone, and the gestures that tests repeat.

import type { LatLng } from '@softpedal/shared';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import type { TestPhone } from './testPhone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** With a link, such as `softpedal://rides/ID`, it goes straight to that screen. */
export async function showApp(
  { runtime, world, clock }: TestPhone,
  link?: string
): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
  await act(() => clock.skip(0));
  if (link) await act(async () => world.openLink(link));
}

export async function press(
  name: string | RegExp,
  role = 'button'
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openTab(name: string): Promise<void> {
  const tab = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(tab));
}

export async function tapMap(...points: LatLng[]): Promise<void> {
  for (const point of points) {
    const map = await screen.findByLabelText('Map');
    await act(async () => map.props.onPress(point));
  }
}
