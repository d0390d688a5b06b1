import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { PlaceMap } from '../../src/components/PlaceMap';
import { MapView } from '../../src/device/MapView';
import { PartsContext } from '../../src/hooks/useParts';
import { createStore } from '../../src/store';

jest.useFakeTimers();

function showMap() {
  render(
    <PartsContext value={{ MapView }}>
      <Provider store={createStore({})}>
        <PlaceMap title="Beach Club" address="Promenade 12" lat={27.76} lng={-15.58} />
      </Provider>
    </PartsContext>,
  );
  return screen.UNSAFE_getByType('GoogleMap');
}

test("Google's map shows the pin, and stays once its tiles have loaded", () => {
  const map = showMap();
  expect(map.props.provider).toBe('google');
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: 27.76,
    longitude: -15.58,
  });

  fireEvent(map, 'mapLoaded');
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.UNSAFE_queryByType('GoogleMap')).not.toBeNull();
});

test('tiles that never load leave the address and the coordinates', () => {
  showMap();
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.UNSAFE_queryByType('GoogleMap')).toBeNull();
  expect(screen.getByText('Promenade 12')).toBeOnTheScreen();
  expect(screen.getByText('27.7600, -15.5800')).toBeOnTheScreen();
});
