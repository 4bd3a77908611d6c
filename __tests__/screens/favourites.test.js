import { screen } from '@testing-library/react-native';
import { createSpot, parseJapanTime } from '../support/fixtures';
import { KYOTO } from '../support/placeFixtures';
import {
  launchOnNewDevice,
  pressControl,
  restartApp,
} from '../support/renderApp';
import { getAlert, getButton, getRowNames } from '../support/screenQueries';
import {
  openTab,
  pressButton,
  resumeApp,
  setConnection,
} from '../support/userActions';

const EMPTY_TEXT = 'Star a spot to keep it here.';
const TWO_DAYS_LATER = '2027-01-16T12:00';
const spots = [
  createSpot({ name: 'A', distanceMeters: 100 }),
  createSpot({ name: 'B', distanceMeters: 500 }),
];

test('the empty state leads to the Nearby list', async () => {
  await launchOnNewDevice({ spots });
  await openTab('Favourites');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

  await pressButton('See nearby spots');
  expect(screen.getByRole('tab', { name: 'Nearby' })).toBeSelected();
});

describe('with two favourites', () => {
  let device;

  beforeEach(async () => {
    device = await launchOnNewDevice({ spots });
    await openTab('Nearby');
    await pressControl('checkbox', 'Favourite: A');
    await pressControl('checkbox', 'Favourite: B');
  });

  test('undo restores a removed favourite at its index', async () => {
    await openTab('Favourites');
    const expectedNames = getRowNames();
    for (const name of expectedNames) {
      await pressControl('checkbox', `Favourite: ${name}`);
      expect(getRowNames()).not.toContain(name);

      await pressButton('Undo');
      expect(getRowNames()).toEqual(expectedNames);
    }
    expect(expectedNames).toHaveLength(2);
  });

  test('opening the screen marks a hidden spot "No longer listed", far from the user too', async () => {
    device.services.location.getPosition.mockResolvedValue(KYOTO);
    await resumeApp(device, '2027-01-14T18:00');
    device.backend.spots[0].status = 'hidden';
    await resumeApp(device, TWO_DAYS_LATER);
    await openTab('Favourites');

    expect(getButton(/^A, .* km, No longer listed\.$/)).toBeOnTheScreen();
    expect(getButton(/^B, .*Open · closes 22:00/)).toBeOnTheScreen();
  });

  test('a spot that is listed again loses the mark', async () => {
    await openTab('Favourites');
    device.backend.spots[0].status = 'hidden';
    await resumeApp(device, TWO_DAYS_LATER);
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();

    device.backend.spots[0].status = 'active';
    await resumeApp(device, '2027-01-18T12:00');
    expect(screen.queryByText('No longer listed')).not.toBeOnTheScreen();
  });

  test('offline after a restart, they keep their open state under the banner', async () => {
    await setConnection(device, false);
    jest.setSystemTime(parseJapanTime('2027-01-16T23:00'));
    await restartApp(device);
    await openTab('Favourites');

    expect(getAlert('Offline – data from 14 Jan')).toBeOnTheScreen();
    expect(screen.getAllByText('Closed – opens 08:00')).toHaveLength(2);
  });
});

test('a toast says when a favourite cannot be stored', async () => {
  const { services } = await launchOnNewDevice({ spots });
  await pressButton('Details');
  jest
    .spyOn(services.storage, 'setItems')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await pressControl('checkbox', 'Favourite');

  expect(getAlert(/^Could not save on this phone/)).toBeOnTheScreen();
});
