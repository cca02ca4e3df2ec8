import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => {
  const {View} = require('react-native');
  class MockMapView extends View {}
  Object.assign(MockMapView.prototype, {animateCamera: jest.fn(), animateToRegion: jest.fn()});
  return {__esModule: true, default: MockMapView, Circle: () => null, Marker: () => null};
});

const props = {
  coordinates: {lat: 18.5, lng: 73.8},
  accessibilityLabel: 'Store location',
  onCoordinatesChange: jest.fn(),
  onLoadFailure: jest.fn(),
};
const COORDINATE_EVENT = {nativeEvent: {coordinate: {latitude: 18.6, longitude: 73.9}}};

function renderLoadedMap() {
  render(<GoogleMapView {...props} />);
  fireEvent(screen.getByLabelText('Store location'), 'mapLoaded');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('reports a failure when no tiles load in 12 seconds, despite re-renders', () => {
  render(<GoogleMapView {...props} onLoadFailure={() => {}} />);
  jest.advanceTimersByTime(6000);
  screen.rerender(<GoogleMapView {...props} />);

  jest.advanceTimersByTime(6000);

  expect(props.onLoadFailure).toHaveBeenCalledTimes(1);
});

test('reports no failure once the tiles have loaded', () => {
  renderLoadedMap();

  jest.advanceTimersByTime(12_000);

  expect(props.onLoadFailure).not.toHaveBeenCalled();
});

test.each(['press', 'poiClick'])('moves the pin on %s', eventName => {
  renderLoadedMap();

  fireEvent(screen.getByLabelText('Store location'), eventName, COORDINATE_EVENT);

  expect(props.onCoordinatesChange).toHaveBeenCalledWith({lat: 18.6, lng: 73.9});
});

test('moves the pin when it is dragged', () => {
  renderLoadedMap();

  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', COORDINATE_EVENT);

  expect(props.onCoordinatesChange).toHaveBeenCalledWith({lat: 18.6, lng: 73.9});
});

test('follows a moved pin without zooming', () => {
  renderLoadedMap();

  screen.rerender(<GoogleMapView {...props} coordinates={{lat: 19, lng: 74}} />);

  expect(MapView.prototype.animateCamera).toHaveBeenLastCalledWith({
    center: {latitude: 19, longitude: 74},
  });
});

test('zooms to fit a new radius', () => {
  renderLoadedMap();

  screen.rerender(<GoogleMapView {...props} radiusKm={5} />);

  expect(MapView.prototype.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({latitudeDelta: expect.closeTo(0.108, 3)}),
  );
});

test('draws the radius in metres', () => {
  render(<GoogleMapView {...props} radiusKm={2.5} />);

  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(2500);
});
