import './nativeMocks';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import GoogleMap from '../map/GoogleMap';

const HERE = { lat: 50, lng: 8 };
const coordinate = { latitude: 50, longitude: 8 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function showMap(props) {
  const native = {
    setCamera: jest.fn(),
    animateCamera: jest.fn(),
    getCamera: async () => ({ zoom: 14.5 }),
    fitToCoordinates: jest.fn(),
    redraw: jest.fn(),
  };
  const map = changes => (
    <GoogleMap
      interactive
      accessibilityLabel="Map"
      markers={[]}
      lines={[]}
      circles={[]}
      padding={NO_PADDING}
      {...props}
      {...changes}
    />
  );
  render(map(), { createNodeMock: () => native });
  const fire = (event, ...args) =>
    fireEvent(screen.getByLabelText('Map'), event, ...args);
  fire('mapReady');
  return {
    native,
    fire,
    layOut: () =>
      fire('layout', { nativeEvent: { layout: { width: 390, height: 400 } } }),
    change: changes => screen.rerender(map(changes)),
  };
}

test('a line is fitted only once the map has a size', () => {
  const { native, layOut } = showMap({
    camera: { fit: [HERE, { lat: 51, lng: 8 }] },
  });
  expect(native.fitToCoordinates).not.toHaveBeenCalled();
  layOut();
  expect(native.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('a single point is shown at street level', () => {
  const { native, layOut } = showMap({ camera: { fit: [HERE] } });
  layOut();
  expect(native.setCamera).toHaveBeenCalledWith({
    center: coordinate,
    zoom: 16,
    heading: 0,
  });
});

test('a camera with a heading turns the map smoothly', () => {
  const camera = { center: HERE, zoom: 16, heading: 90 };
  const { native, layOut } = showMap({ camera });
  layOut();
  expect(native.animateCamera).toHaveBeenCalledWith({
    ...camera,
    center: coordinate,
  });
});

test('a map that has settled reports its zoom', async () => {
  const onZoom = jest.fn();
  const { fire } = showMap({ onZoom });
  await act(async () => fire('regionChangeComplete', coordinate, {}));
  expect(onZoom).toHaveBeenCalledWith(14.5);
});

test('a tap on a marker is no tap on the map', () => {
  const onPress = jest.fn();
  showMap({ onPress }).fire('press', {
    nativeEvent: { coordinate, action: 'marker-press' },
  });
  expect(onPress).not.toHaveBeenCalled();
});

test('only a move by hand counts as panning', () => {
  const onPan = jest.fn();
  const { fire } = showMap({ onPan });
  fire('regionChangeComplete', coordinate, { isGesture: false });
  fire('regionChangeComplete', coordinate, { isGesture: true });
  expect(onPan.mock.calls).toEqual([[HERE]]);
});

test('a line is not fitted into a map that is wholly covered', () => {
  const { native, layOut } = showMap({
    camera: { fit: [HERE, { lat: 51, lng: 8 }] },
    padding: { ...NO_PADDING, top: 100, bottom: 280 },
  });
  layOut();
  expect(native.fitToCoordinates).not.toHaveBeenCalled();
});

describe('when a banner comes down over a fitted line', () => {
  const underBanner = { padding: { ...NO_PADDING, top: 80 } };
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function showFittedLine() {
    const shown = showMap({ camera: { fit: [HERE, { lat: 51, lng: 8 }] } });
    shown.layOut();
    shown.native.fitToCoordinates.mockClear();
    return shown;
  }

  test('the line is fitted again', () => {
    const { change, native } = showFittedLine();
    change(underBanner);
    act(() => jest.runOnlyPendingTimers());
    expect(native.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('a map that the rider has moved stays where it is', () => {
    const { change, fire, native } = showFittedLine();
    fire('regionChangeStart', coordinate, { isGesture: true });
    fire('regionChangeComplete', coordinate, { isGesture: true });
    change(underBanner);
    act(() => jest.runOnlyPendingTimers());
    expect(native.fitToCoordinates).not.toHaveBeenCalled();
  });
});

describe('a map that has been moved to its camera', () => {
  function showCentredMap() {
    const shown = showMap({ camera: { center: HERE, zoom: 12 } });
    shown.layOut();
    shown.native.setCamera.mockClear();
    return shown;
  }

  test('is not snatched from a finger by a new camera', () => {
    const { change, fire, native } = showCentredMap();
    fire('regionChangeStart', coordinate, { isGesture: true });
    change({ camera: { center: HERE, zoom: 13 } });
    expect(native.setCamera).not.toHaveBeenCalled();
  });

  test('is moved there again when Android rebuilds it', () => {
    const { fire, native } = showCentredMap();
    fire('mapReady');
    expect(native.setCamera).toHaveBeenCalledTimes(1);
  });

  test('stays where the rider left it when Android rebuilds it', () => {
    const { fire, native } = showCentredMap();
    fire('regionChangeStart', coordinate, { isGesture: true });
    fire('regionChangeComplete', coordinate, { isGesture: true });
    fire('mapReady');
    expect(native.setCamera).not.toHaveBeenCalled();
  });
});

test('a marker that changes its look without moving is drawn again', () => {
  jest.useFakeTimers();
  const looking = viewKey => ({
    markers: [{ id: 'tom', position: HERE, viewKey }],
  });
  const { change, native } = showMap(looking('riding'));
  act(() => jest.runOnlyPendingTimers());
  change(looking('sos'));
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  expect(native.redraw).toHaveBeenCalledTimes(2);
});

test("the map takes the app's dark mode, not the phone's", () => {
  showMap({ dark: false });
  expect(screen.getByLabelText('Map')).toHaveProp(
    'userInterfaceStyle',
    'light'
  );
});
