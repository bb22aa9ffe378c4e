import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/components/phone/DatePicker.js';
import { StreetMap } from '../../src/components/phone/StreetMap.js';
import { Themed } from '../../src/components/Themed.js';
import { PALETTES } from '../../src/constants/palettes.js';
import { testOn } from './support/build.js';

const themed = (element, appearance = 'dark') => <Themed appearance={appearance}>{element}</Themed>;

describe('the street map', () => {
  const CITY = { lat: 60, lon: 10 };
  const HERE = { lat: 60.01, lon: 10.02 };
  const places = [
    { id: 'soup', name: 'Soup Counter', categoryId: 'food', lat: 60.001, lon: 10.001 },
    { id: 'sauna', name: 'Pier Sauna', categoryId: 'baths', lat: 60.002, lon: 10.002 },
  ];
  const [onSelect, animateToRegion] = [jest.fn(), jest.fn()];
  const shared = {
    places,
    reach: 1111.95,
    bottomRoom: 90,
    onSelect,
    buttons: [{ icon: 'radar', label: 'Nearby' }],
  };
  const mapAt = (position, appearance) =>
    themed(<StreetMap {...shared} centre={position ?? CITY} position={position} />, appearance);
  const show = (position) => render(mapAt(position), { createNodeMock: () => ({ animateToRegion }) });
  const map = () => screen.UNSAFE_getByType('MapView');

  test('without a position it opens on the city, with a named pin a place and no ring', () => {
    show(null);
    fireEvent(map(), 'mapReady');
    expect(map().props).toMatchObject({ showsUserLocation: false, toolbarEnabled: false });
    expect(map().props.initialRegion).toEqual({
      latitude: 60,
      longitude: 10,
      latitudeDelta: expect.closeTo(0.02, 5),
      longitudeDelta: expect.closeTo(0.04, 5),
    });
    expect(screen.UNSAFE_getAllByType('Marker').map(({ props }) => props)).toMatchObject([
      {
        title: 'Soup Counter',
        pinColor: PALETTES.dark.red,
        coordinate: { latitude: 60.001, longitude: 10.001 },
      },
      { title: 'Pier Sauna', pinColor: PALETTES.dark.teal },
    ]);
    expect(screen.UNSAFE_queryByType('Circle')).toBeNull();
  });

  test('draws the 1.2 km ring around the user', () => {
    show(HERE);
    fireEvent(map(), 'mapReady');
    expect(map().props.showsUserLocation).toBe(true);
    expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
      radius: 1200,
      center: { latitude: 60.01, longitude: 10.02 },
    });
  });

  test('moves to a first fix that came before the map was ready, and then only when asked', () => {
    show(null);
    screen.rerender(mapAt(HERE));
    expect(animateToRegion).not.toHaveBeenCalled();
    fireEvent(map(), 'mapReady');
    screen.rerender(mapAt({ ...HERE, lat: 60.02 }));
    screen.rerender(mapAt({ ...HERE, lat: 60.03 }));
    fireEvent.press(screen.getByLabelText('Recentre'));
    expect(animateToRegion.mock.calls.map(([region]) => region.latitude)).toEqual([60.01, 60.03]);
  });

  test('a change of theme makes a new map, which is padded only once it is ready', () => {
    show(null);
    fireEvent(map(), 'mapReady');
    expect(map().props.mapPadding.bottom).toBe(90);
    screen.rerender(mapAt(null, 'light'));
    expect(map().props).toMatchObject({ userInterfaceStyle: 'light', mapPadding: undefined });
  });

  test('a tap on a pin selects it, and only a tap beside the pins lets go', () => {
    show(null);
    fireEvent.press(screen.UNSAFE_getAllByType('Marker')[1]);
    fireEvent.press(map(), { nativeEvent: { action: 'marker-press' } });
    expect(onSelect.mock.calls).toEqual([[places[1]]]);
    fireEvent.press(map(), { nativeEvent: {} });
    expect(onSelect).toHaveBeenLastCalledWith(undefined);
  });
});

describe('the date picker', () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  const field = () =>
    themed(<DatePicker title="Date" value="2027-04-01" onPick={onPick} onClose={() => onClose()} />);
  const picker = () => screen.UNSAFE_getByType(DateTimePicker);

  test.each([0, 23])('opens on the given day, and gives the phone’s own day for a pick at %i:30', (hour) => {
    render(field());
    expect(picker().props).toMatchObject({ mode: 'date', value: new Date(2027, 3, 1, 12) });
    fireEvent(picker(), 'valueChange', {}, new Date(2027, 3, 9, hour, 30));
    if (Platform.OS === 'ios')
      fireEvent.press(screen.getByLabelText('Done', { includeHiddenElements: true }));
    expect(onPick.mock.calls).toEqual([['2027-04-09']]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closing it picks nothing', () => {
    render(field());
    if (Platform.OS === 'ios')
      fireEvent.press(screen.getByLabelText('Close', { includeHiddenElements: true }));
    else fireEvent(picker(), 'dismiss');
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });

  testOn('android')('a redraw of the form changes no prop, which would reopen the dialog', () => {
    render(field());
    const before = picker().props;
    screen.rerender(field());
    expect(picker().props).toEqual(before);
  });
});
