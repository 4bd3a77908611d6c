import { screen } from '@testing-library/react-native';
import { createSpot, parseJapanTime } from '../support/fixtures';
import { clearRequests } from '../support/networkResponses';
import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  pressControl,
  runAndAdvance,
} from '../support/renderApp';
import {
  getAlert,
  getAnnouncements,
  getCard,
  getHeading,
  getLabel,
} from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  openTab,
  pressButton,
  resumeApp,
  sendReport,
  setConnection,
} from '../support/userActions';

const spots = [createSpot({ name: 'Komorebi' })];

describe('at closing time', () => {
  const INCLUDE_HIDDEN = { includeHiddenElements: true };
  let device;

  /** The open states on the pin, the card, the list row, the favourite's row and the detail screen. */
  function getOpenStates() {
    const statePattern = /Open · closes 22:00|Closed – opens 08:00/;
    const labels = screen
      .getAllByLabelText(statePattern, INCLUDE_HIDDEN)
      .map(getLabel);
    const detailText = screen.getByText(statePattern).props.children;
    return [...labels, detailText].map(text => statePattern.exec(text)[0]);
  }

  beforeEach(async () => {
    device = await launchOnNewDevice({ spots, time: '2027-01-14T21:59:20' });
    await openTab('Nearby');
    await pressControl('checkbox', 'Favourite: Komorebi');
    await openTab('Favourites');
    await pressButton(/^Komorebi, /);
  });

  test('pin, card, list, favourite and detail change on the minute', async () => {
    await advanceTime(parseJapanTime('2027-01-14T22:00') - Date.now() - 1);
    expect(getOpenStates()).toEqual(Array(5).fill('Open · closes 22:00'));

    await advanceTime(1);
    expect(getOpenStates()).toEqual(Array(5).fill('Closed – opens 08:00'));
  });

  test('they all change on a later resume', async () => {
    await resumeApp(device, '2027-01-14T22:05');

    expect(getOpenStates()).toEqual(Array(5).fill('Closed – opens 08:00'));
  });
});

test('the background has no GPS fix, request or timer', async () => {
  const device = await launchOnNewDevice({ spots });
  await runAndAdvance(() => device.setForeground(false));
  clearRequests(device);
  device.services.location.getPosition.mockClear();
  await advanceTime(5 * 60_000);

  expect(device.network.requests).toEqual([]);
  expect(device.services.location.getPosition).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

describe('announcements', () => {
  test.each([
    ['Location off – search by area', { permission: 'blocked' }],
    [
      'Spots are listed for Japan only',
      { position: { lat: 25.03, lng: 121.56 } },
    ],
  ])('the banner "%s" is spoken', async (message, deviceOptions) => {
    await launchOnNewDevice({ spots, ...deviceOptions });

    expect(getAnnouncements()).toEqual([message]);
  });

  test('the offline banner is spoken once, although three tabs have it', async () => {
    const device = await launchOnNewDevice({ spots });
    await openTab('Nearby');
    await pressControl('checkbox', 'Favourite: Komorebi');
    await openTab('Favourites');
    await setConnection(device, false);

    expect(getAnnouncements()).toEqual(['Offline – data from 14 Jan']);
  });

  test('a toast is spoken, and leaves after 3.5 seconds', async () => {
    await launchOnNewDevice({ spots });
    await pressButton('Details');
    await sendReport();
    await advanceTime(3000);
    expect(getAlert('Thank you for your report')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getAnnouncements()).toEqual(['Thank you for your report']);
  });
});

test('a render error shows the crash screen, and "Try again" recovers', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice({ spots });
  const renderMap = jest
    .spyOn(device.services, 'MapView')
    .mockImplementation(() => {
      throw new Error('MapView failed to render.');
    });
  await launchApp(device);
  logError.mockRestore();
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  renderMap.mockRestore();
  await pressButton('Try again');
  expect(getCard()).toHaveAccessibleName(/Komorebi/);
});
