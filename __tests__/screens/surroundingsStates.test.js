import { screen } from '@testing-library/react-native';
import {
  createDailyHours,
  createSpot,
  moveNorth,
  SHIBUYA,
} from '../support/fixtures';
import { SERVER_ERROR, setResponse } from '../support/networkResponses';
import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  pressControl,
} from '../support/renderApp';
import { getAlert, getButton, getHeading } from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  openTab,
  pressButton,
  resumeApp,
  setConnection,
} from '../support/userActions';

const nearSpot = createSpot({ name: 'Komorebi' });
const farSpot = createSpot({ name: 'Far', distanceMeters: 14_000 });

describe.each(['Map', 'Nearby'])('%s', tab => {
  async function launchOnTab(device) {
    await launchApp(device);
    await openTab(tab);
  }

  test('shows a loading state until the first response', async () => {
    const device = createTestDevice({ spots: [nearSpot] });
    setResponse(device, { delayMs: 1000 });
    await launchOnTab(device);
    expect(
      screen.getByRole('progressbar', { name: 'Loading spots' }),
    ).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText('Komorebi')).toBeOnTheScreen();
  });

  test('offline with no cache, asks to connect and loads on reconnection', async () => {
    const device = createTestDevice({ spots: [nearSpot] });
    device.setConnected(false);
    await launchOnTab(device);
    expect(getHeading('Connect to load spots')).toBeOnTheScreen();

    await setConnection(device, true);
    expect(screen.getByText('Komorebi')).toBeOnTheScreen();
  });

  test('after a server error with no cache, "Try again" loads the spots', async () => {
    const device = createTestDevice({ spots: [nearSpot] });
    setResponse(device, { response: SERVER_ERROR });
    await launchOnTab(device);
    setResponse(device);
    await pressButton('Try again');

    expect(screen.getByText('Komorebi')).toBeOnTheScreen();
  });

  test('after a server error, shows stale spots under the offline banner', async () => {
    const device = createTestDevice({ spots: [nearSpot] });
    await launchOnTab(device);
    setResponse(device, { response: SERVER_ERROR });
    await resumeApp(device, '2027-01-16T12:00');

    expect(getAlert('Offline – data from 14 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Komorebi')).toBeOnTheScreen();
  });

  test('an empty radius can be widened to 10 km', async () => {
    const spots = [createSpot({ name: 'Suburb', distanceMeters: 7000 })];
    await launchOnTab(createTestDevice({ spots }));
    expect(getHeading('No spots within 3 km')).toBeOnTheScreen();

    await pressButton('Widen to 10 km');
    expect(screen.getByText('Suburb')).toBeOnTheScreen();
  });

  test('an empty radius offers the nearest spot beyond it, without walking minutes', async () => {
    await launchOnTab(createTestDevice({ spots: [farSpot] }));
    await pressButton('Nearest: Far, 14 km, Cafe, Open · closes 22:00.');

    expect(getHeading('Far')).toBeOnTheScreen();
  });

  test('a closed spot beyond the radius comes with the nearest open one', async () => {
    const hours = createDailyHours('17:00', '23:00');
    const spots = [
      createSpot({ name: 'Dinner', distanceMeters: 5000, hours }),
      createSpot({ name: 'Lunch', distanceMeters: 8000 }),
    ];
    await launchOnTab(createTestDevice({ spots }));

    expect(
      getButton(/^Nearest: Dinner, 5.0 km.*Closed – opens 17:00/),
    ).toBeOnTheScreen();
    expect(getButton(/^Open now, Lunch, 8.0 km/)).toBeOnTheScreen();
  });

  test('offline in an area that is not loaded, offers the nearest cached spot', async () => {
    const device = createTestDevice({ spots: [nearSpot] });
    await launchOnTab(device);
    await setConnection(device, false);
    device.services.location.getPosition.mockResolvedValue(
      moveNorth(SHIBUYA, 20_100),
    );
    await resumeApp(device, '2027-01-14T13:00');

    expect(getHeading('Connect to load spots')).toBeOnTheScreen();
    expect(
      getButton(/^Nearest on this phone: Komorebi, 20 km/),
    ).toBeOnTheScreen();
  });

  test('when filters hide the spot beyond the radius, offers to clear them', async () => {
    await launchOnTab(createTestDevice({ spots: [farSpot] }));
    await pressControl('checkbox', 'Fast food');
    await pressButton('Clear filters');

    expect(getButton(/^Nearest: Far/)).toBeOnTheScreen();
  });

  test('when filters hide every spot, offers to clear them', async () => {
    await launchOnTab(createTestDevice({ spots: [nearSpot] }));
    await pressControl('checkbox', 'Fast food');
    expect(getHeading('No spots match your filters')).toBeOnTheScreen();

    await pressButton('Clear filters');
    expect(screen.getByText('Komorebi')).toBeOnTheScreen();
  });
});

test('the offline banner clears on reconnection', async () => {
  const device = await launchOnNewDevice({ spots: [nearSpot] });
  await setConnection(device, false);
  expect(getAlert(/^Offline/)).toBeOnTheScreen();

  await setConnection(device, true);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('with no spots at the widest radius, the action is area search', async () => {
  await launchOnNewDevice({ spots: [farSpot] });
  await pressButton('Widen to 10 km');
  expect(getHeading('No spots within 10 km')).toBeOnTheScreen();

  await pressButton('Search another area');
  expect(getHeading('Search by area')).toBeOnTheScreen();
});

test('with only flagged spots, the card leads to them in the list', async () => {
  await launchOnNewDevice({ spots: [{ ...nearSpot, status: 'flagged' }] });
  await pressButton('Show them anyway');

  expect(getButton(/^Komorebi.*May have no outlet/)).toBeOnTheScreen();
});
