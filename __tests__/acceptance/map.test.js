import { screen } from '@testing-library/react-native';
import { createSpot, parseJapanTime } from '../support/fixtures';
import { clearRequests } from '../support/networkResponses';
import { KYOTO, PLACES, SHIBUYA_POSTAL_CODE } from '../support/placeFixtures';
import {
  launchApp,
  launchOnNewDevice,
  pressControl,
  restartApp,
  runAndAdvance,
} from '../support/renderApp';
import {
  getAlert,
  getCard,
  getHeading,
  getPinNames,
  getRowNames,
} from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  getField,
  openTab,
  pressButton,
  pressDialogButton,
  searchArea,
  setConnection,
  typeText,
} from '../support/userActions';

test('check 1: first launch', async () => {
  const device = createTestDevice({
    permission: 'denied',
    spots: [
      createSpot({ name: 'Near', distanceMeters: 280 }),
      createSpot({ name: 'Inside', distanceMeters: 2950 }),
      createSpot({ name: 'Outside', distanceMeters: 3050 }),
    ],
  });
  device.services.location.requestPermission.mockResolvedValue('precise');
  await launchApp(device);
  await pressDialogButton('Continue');
  await runAndAdvance(() =>
    device.map.panTo({ latDelta: 0.08, lngDelta: 0.08 }),
  );

  expect(getPinNames()).toEqual(['Inside', 'Near']);
  expect(getCard()).toHaveAccessibleName(
    /^Nearest open spot, Near, Cafe, 280 m, 4 min walk, Open · closes 22:00/,
  );
});

test('check 2: location denied', async () => {
  await launchOnNewDevice({ permission: 'denied' });
  await pressDialogButton('Continue');
  await pressButton('Location off – search by area');

  expect(getHeading('Search by area')).toBeOnTheScreen();
});

test('check 3: postal code search', async () => {
  const device = await launchOnNewDevice({
    position: KYOTO,
    places: PLACES,
    spots: [createSpot({ name: 'Shibuya cafe' })],
  });
  await searchArea('1500002');

  const { lat, lng } = SHIBUYA_POSTAL_CODE;
  expect(device.map.region).toMatchObject({ lat, lng });
  expect(getPinNames()).toEqual(['Shibuya cafe']);
});

test.each(['Place name', 'Postal code'])(
  'check 4: invalid postal code, in the "%s" mode',
  async mode => {
    const device = await launchOnNewDevice({ spots: [createSpot()] });
    await pressButton('Search by area');
    await pressControl('radio', mode);
    clearRequests(device);
    await typeText(mode, '12ab');

    expect(getAlert(/^A postal code is 7 digits/)).toBeOnTheScreen();
    expect(getField(mode)).toHaveDisplayValue('12ab');
    expect(device.network.requests).toEqual([]);
  },
);

test.each([
  ['Wednesday 12:00', '2027-01-13T12:00', /Closed – opens 08:00/],
  ['Thursday 21:59', '2027-01-14T21:59', /Open · closes 22:00/],
  ['Thursday 22:00', '2027-01-14T22:00', /Closed – opens 08:00/],
])('check 5: open-now check, on %s', async (_title, time, expectedText) => {
  await launchOnNewDevice({
    time,
    spots: [createSpot({ closedDays: { weekdays: [3] } })],
  });

  expect(getCard()).toHaveTextContent(expectedText);
});

test('check 6: past-midnight closing', async () => {
  await launchOnNewDevice({
    time: '2027-01-16T01:30',
    spots: [createSpot({ hours: [{ day: 5, open: '10:00', close: '26:00' }] })],
  });

  expect(getCard()).toHaveTextContent(/Open · closes 02:00/);
});

test('check 7: category filter', async () => {
  await launchOnNewDevice({
    spots: ['cafe', 'fast_food', 'family_restaurant', 'other'].map(
      (category, index) =>
        createSpot({ name: category, category, distanceMeters: index * 200 }),
    ),
  });
  await pressControl('checkbox', 'Fast food');
  expect(getPinNames()).toEqual(['fast_food']);

  await openTab('Nearby');
  expect(getRowNames()).toEqual(['fast_food']);
});

test('check 11: offline map', async () => {
  const device = await launchOnNewDevice({
    spots: [createSpot({ name: 'Cached' })],
  });
  await setConnection(device, false);
  jest.setSystemTime(parseJapanTime('2027-01-16T12:00'));
  await restartApp(device);

  expect(getAlert('Offline – data from 14 Jan')).toBeOnTheScreen();
  expect(getPinNames()).toEqual(['Cached']);
  expect(getCard()).toHaveAccessibleName(/^Nearest open spot, Cached/);
});

test('check 12: favourites', async () => {
  await launchOnNewDevice({ spots: [createSpot({ name: 'Komorebi' })] });
  await openTab('Nearby');
  await pressControl('checkbox', 'Favourite: Komorebi');
  await openTab('Favourites');
  expect(getRowNames()).toEqual(['Komorebi']);

  await pressControl('checkbox', 'Favourite: Komorebi');
  expect(screen.getByText('Star a spot to keep it here.')).toBeOnTheScreen();
});
