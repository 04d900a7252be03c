import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { Marker } from 'react-native-maps';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  const part = name =>
    class Part extends Component {
      static displayName = name;
      redraw = jest.fn();
      animateToRegion = jest.fn();
      render() {
        return createElement(name, this.props);
      }
    };
  return { __esModule: true, default: part('Map'), Marker: part('Marker') };
});

const HOME = { lat: 45.53, lng: -73.58, radiusM: 200 };
const inFront = { isFocused: () => true, addListener: () => () => {} };

const mapWith = (labels, covered) => (
  <NavigationContext value={inFront}>
    <GoogleMap
      accessibilityLabel="Map"
      focus={HOME}
      covered={covered}
      markers={Object.entries(labels).map(([id, label]) => ({
        ...HOME,
        id,
        anchor: 'bottom',
        view: <Text>{label}</Text>,
      }))}
    />
  </NavigationContext>
);
const lastMarker = () => screen.UNSAFE_getAllByType(Marker).at(-1).instance;

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'android';
});
afterEach(() => jest.useRealTimers());

test('on Android a marker that turns grey is drawn again', () => {
  render(mapWith({ child: 'fresh' }));
  act(() => jest.runOnlyPendingTimers());
  const { redraw } = lastMarker();
  redraw.mockClear();

  screen.rerender(mapWith({ child: 'stale' }));
  act(() => jest.advanceTimersByTime(100));
  expect(redraw).toHaveBeenCalled();
});

test('no shape is ever inserted before one that stays', () => {
  render(mapWith({ child: 'Léa' }));
  const first = lastMarker();
  screen.rerender(mapWith({ zone: 'School', child: 'Léa' }));
  expect(lastMarker() === first).toBe(false);
});

test('banners and cards never pad the whole map away', () => {
  render(mapWith({}, { top: 400, bottom: 400 }));
  const map = screen.getByLabelText('Map');
  fireEvent(map, 'mapReady');
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 640 } } });
  expect(map.props.mapPadding).toMatchObject({ top: 272, bottom: 272 });
});
