import { distanceKm } from '@doorstep/core/geo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { CityMap } from './CityMap';
import { boundsAround } from './geometry';
import { neighbourhoods } from './leaflet/neighbourhoods';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('./MapCanvas', () => ({ MapCanvas: 'MapCanvas' }));
jest.mock('../../queries/config', () => ({ useConfig: () => ({}) }));
jest.mock('../../queries/cities', () => ({ useCities: () => ({}) }));

const HOME = { lat: 12.97, lng: 77.59 };
const OFFICE = { lat: 12.93, lng: 77.62 };

const canvas = () => screen.UNSAFE_getByType('MapCanvas').props;
const shows = ({ lat, lng }) => {
  const { south, north, west, east } = canvas().view;
  return south <= lat && lat <= north && west <= lng && lng <= east;
};

test('it follows its markers until the user moves it, and again once recentred', () => {
  render(
    <CityMap
      fit
      markers={[
        { id: 'home', ...HOME },
        { id: 'mechanic', kind: 'mechanic', ...OFFICE },
      ]}
    />,
  );
  expect([shows(HOME), shows(OFFICE)]).toEqual([true, true]);

  act(() => canvas().onUserMove());
  expect(canvas().view).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));
  expect(shows(OFFICE)).toBe(true);
});

test('a pin placed by hand leaves the view alone, and one from outside is brought into it', () => {
  const onPinChange = jest.fn();
  render(<CityMap pin={HOME} onPinChange={onPinChange} />);
  act(() => canvas().onPlacePin({ lat: 12.971234567, lng: 77.591234567 }));
  expect(onPinChange).toHaveBeenCalledWith({ lat: 12.97123, lng: 77.59123 });
  screen.rerender(<CityMap pin={onPinChange.mock.calls[0][0]} onPinChange={onPinChange} />);
  expect(canvas().view).toBeNull();

  screen.rerender(<CityMap pin={OFFICE} onPinChange={onPinChange} />);
  expect(shows(OFFICE)).toBe(true);
});

test('the bounds of one point are as wide as asked', () => {
  const { south, north, west, east } = boundsAround([HOME], 4);
  expect(distanceKm({ ...HOME, lat: south }, { ...HOME, lat: north })).toBeCloseTo(4, 1);
  expect(distanceKm({ ...HOME, lng: west }, { ...HOME, lng: east })).toBeCloseTo(4, 1);
});

test('no neighbourhood reaches past the halfway line to another', () => {
  const [outline] = neighbourhoods([HOME, OFFICE]);
  expect(outline.length).toBeGreaterThan(2);
  expect(outline.filter((corner) => distanceKm(corner, HOME) > distanceKm(corner, OFFICE) + 0.01)).toEqual([]);
});
