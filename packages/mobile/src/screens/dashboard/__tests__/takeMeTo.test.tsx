import { encodeLine } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { onRoad } from '../../../../dev/testing/records/liveRide';
import { TOM } from '../../../../dev/testing/records/rides';
import { press } from '../../../../dev/testing/showApp';
import { showRiders } from './showRiders';

describe('Take me to', () => {
  test('says when the route is not on the phone', async () => {
    await showRiders([], { routeId: 'not-downloaded' });
    await press('Signal');
    expect(
      screen.getByText(/^The route is not on this phone/)
    ).toBeOnTheScreen();
  });

  test('says when there is neither a route nor a rider', async () => {
    await showRiders([], { routeId: null });
    await press('Signal');
    expect(screen.getByText(/no other rider is on the map/)).toBeOnTheScreen();
  });

  test('does not miss the riders who are beside me', async () => {
    await showRiders([[TOM, 5005]], { routeId: null });
    await press('Signal');
    expect(screen.getByText('A rider')).toBeOnTheScreen();
    expect(screen.queryByText(/other rider/i)).toBeNull();
  });

  test('the group says when it cannot be caught, and offers the finish', async () => {
    await showRiders([[TOM, 9000, { speedKmh: 25 }]]);
    await press('Signal');
    expect(
      await screen.findByText(/^No way to catch them before: The finish · 15.0/)
    ).toBeOnTheScreen();
  });

  test('the finish keeps its distance true while I ride on', async () => {
    const { clock, world } = await showRiders();
    await press('Signal');
    await screen.findByText(/^15.0.km by the short way/);
    const polyline = encodeLine([onRoad(5000), onRoad(5100)]);
    await act(async () => {
      world.set({ journey: { polyline, alongM: 0, speedKmh: 36 } });
      await clock.skip(16_000);
    });
    expect(
      await screen.findByText(/^14.9.km by the short way/)
    ).toBeOnTheScreen();
  });

  test('a rider draws the way, until the directions are ended', async () => {
    const { clock } = await showRiders([[TOM, 4400]]);
    const lineIds = () =>
      screen.getByLabelText('Map').props.lines.map(({ id }) => id);
    await press('Signal');
    await press('A rider');
    await press(/Tom Baker/);
    await act(() => clock.skip(1000));
    expect(lineIds()).toContain('detour');
    await press('Signal');
    await press(/^End these directions/);
    await act(() => clock.skip(1000));
    expect(lineIds()).not.toContain('detour');
  });
});
