import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import * as favouriteButtonModule from '../../src/components/spot/FavouriteButton';
import { createDailyHours, createSpot } from '../support/fixtures';
import { SERVER_ERROR, setResponse } from '../support/networkResponses';
import {
  advanceTime,
  launchOnNewDevice,
  pressControl,
} from '../support/renderApp';
import { getAlert, getHeading, getRowNames } from '../support/screenQueries';
import { openTab, pressButton, pullToRefresh } from '../support/userActions';

describe('list', () => {
  const spots = [
    createSpot({ name: 'Work', distanceMeters: 1240, hasWifi: true }),
    createSpot({ name: 'Outside', distanceMeters: 3100 }),
    createSpot({
      name: 'Dinner',
      distanceMeters: 100,
      hours: createDailyHours('17:00', '23:00'),
    }),
    createSpot({
      name: 'Kiosk',
      distanceMeters: 500,
      hasWifi: true,
      pcFriendly: false,
    }),
  ];
  let device;

  beforeEach(async () => {
    device = await launchOnNewDevice({ spots });
    await pressButton('Show as a list');
  });

  test('counts the spots in the radius and sorts them by distance', () => {
    expect(screen.getByText('3 spots within 3 km')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Dinner', 'Kiosk', 'Work']);
  });

  test('a row gives category, distance and open state, and opens its detail', async () => {
    await pressButton('Dinner, Cafe, 100 m, 2 min walk, Closed – opens 17:00.');

    expect(getHeading('Dinner')).toBeOnTheScreen();
  });

  test.each([
    ['Open now', ['Kiosk', 'Work']],
    ['PC + Wi-Fi', ['Work']],
  ])('the "%s" chip filters it', async (chip, expectedNames) => {
    await pressControl('checkbox', chip);

    expect(screen.getByRole('checkbox', { name: chip })).toBeChecked();
    expect(getRowNames()).toEqual(expectedNames);
  });

  test('says that a filter is on, because its chip can be scrolled out of view', async () => {
    await pressControl('checkbox', 'PC + Wi-Fi');

    expect(screen.getByText('Filters on')).toBeOnTheScreen();
  });

  test('pull to refresh reloads fresh tiles', async () => {
    device.backend.spots.push(createSpot({ name: 'New', distanceMeters: 50 }));
    await pullToRefresh();

    expect(getRowNames()).toEqual(['New', 'Dinner', 'Kiosk', 'Work']);
  });

  test('a failed refresh keeps the rows and shows the offline banner', async () => {
    setResponse(device, { response: SERVER_ERROR });
    await pullToRefresh();

    expect(getAlert('Offline – data from 14 Jan')).toBeOnTheScreen();
    expect(getRowNames()).toHaveLength(3);
  });

  test('scrolls to the top for a new filter, but not on return from detail', async () => {
    const scrollToOffset = jest.spyOn(
      screen.UNSAFE_getByType(FlatList).instance,
      'scrollToOffset',
    );
    await pressButton(/^Work, /);
    await pressButton('Back');
    expect(scrollToOffset).not.toHaveBeenCalled();

    await pressControl('checkbox', 'Open now');
    expect(scrollToOffset.mock.calls).toMatchObject([[{ offset: 0 }]]);
  });
});

describe('with 600 spots in the radius', () => {
  // Each render of a row renders its star once.
  const renderStar = jest.spyOn(favouriteButtonModule, 'FavouriteButton');
  const getRenderedStarLabels = () =>
    renderStar.mock.calls.map(([{ label }]) => label);
  // Spots 1 to 5 also have rows in the Map's sheet.
  const spots = Array.from({ length: 600 }, (_value, index) =>
    createSpot({
      name: `Spot ${index}`,
      distanceMeters: 100 + index * 4,
      hours: createDailyHours(index === 7 ? '12:01' : '08:00', '22:00'),
    }),
  );

  beforeEach(async () => {
    await launchOnNewDevice({ spots });
    await openTab('Nearby');
    await advanceTime(1000);
    renderStar.mockClear();
  });

  test('mounts only the first rows', () => {
    expect(screen.getByText('600 spots within 3 km')).toBeOnTheScreen();
    expect(getRowNames().length).toBeLessThan(30);
  });

  test('a star press re-renders one row', async () => {
    await pressControl('checkbox', 'Favourite: Spot 8');

    expect(getRenderedStarLabels()).toEqual(['Favourite: Spot 8']);
  });

  test('minute ticks re-render only the row whose label changed', async () => {
    await advanceTime(60_000);
    await advanceTime(60_000);

    expect(getRenderedStarLabels()).toEqual(['Favourite: Spot 7']);
  });
});
