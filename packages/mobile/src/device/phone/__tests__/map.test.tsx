import './nativeMocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import GoogleMap from '../map/GoogleMap';

const HERE = { lat: 50, lng: 8 };
const coordinate = { latitude: 50, longitude: 8 };

function showMap(props) {
  const native = { setCamera: jest.fn(), fitToCoordinates: jest.fn() };
  render(
    <GoogleMap
      interactive
      accessibilityLabel="Map"
      markers={[]}
      lines={[]}
      circles={[]}
      {...props}
    />,
    { createNodeMock: () => native }
  );
  const fire = (event, ...args) =>
    fireEvent(screen.getByLabelText('Map'), event, ...args);
  fire('mapReady');
  return {
    native,
    fire,
    layOut: () => fire('layout', { nativeEvent: { layout: { width: 390 } } }),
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
  });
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
