import { screen } from '@testing-library/react-native';
import { createSpot, moveNorth } from '../support/fixtures';
import { SERVER_ERROR, setResponse } from '../support/networkResponses';
import { KYOTO } from '../support/placeFixtures';
import {
  advanceTime,
  createUser,
  launchOnNewDevice,
  pressControl,
  restartApp,
} from '../support/renderApp';
import {
  getAlert,
  getButton,
  getCard,
  getHeading,
  getRowNames,
} from '../support/screenQueries';
import {
  openTab,
  pressButton,
  pressDialogButton,
  resumeApp,
  sendReport,
  setConnection,
} from '../support/userActions';

const spots = [
  createSpot({ name: 'Near', distanceMeters: 280 }),
  createSpot({ name: 'Far', distanceMeters: 2000 }),
  createSpot({ name: 'Kyoto cafe', ...moveNorth(KYOTO, 150) }),
];
let device;

beforeEach(async () => {
  device = await launchOnNewDevice({ spots });
  await openTab('Settings');
});

const getRadio = name => screen.getByRole('radio', { name });

test('the radius applies to the list, also after a restart', async () => {
  expect(getRadio('3 km')).toBeChecked();
  await pressControl('radio', '1 km');
  await restartApp(device);
  await openTab('Nearby');

  expect(getRowNames()).toEqual(['Near']);
  expect(screen.getByText('1 spot within 1 km')).toBeOnTheScreen();
});

describe('language', () => {
  test('applies at once, with dates and weekdays', async () => {
    await setConnection(device, false);
    await pressControl('radio', '日本語');
    await openTab('マップ');
    expect(getAlert(/1月14日/)).toBeOnTheScreen();

    await pressButton('詳細');
    expect(screen.getByText(/2026年11月20日/)).toBeOnTheScreen();
    expect(screen.getByText('木曜日 · 今日')).toBeOnTheScreen();
  });

  test('applies to rows that are already mounted', async () => {
    await openTab('Nearby');
    await openTab('Settings');
    await pressControl('radio', '日本語');
    await openTab('周辺');

    expect(
      getButton(/^Near、カフェ、280 m、徒歩4分、営業中/),
    ).toBeOnTheScreen();
  });

  test('follows the device by default', async () => {
    device.services.locale.getDeviceLanguage = () => 'ja';
    await resumeApp(device);

    expect(getHeading('設定')).toBeOnTheScreen();
  });

  test('a choice overrides the device after a restart', async () => {
    await pressControl('radio', 'English');
    device.services.locale.getDeviceLanguage = () => 'ja';
    await restartApp(device);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});

describe('clear local data', () => {
  test('asks first, names unsent reports, and "Cancel" keeps the data', async () => {
    await pressControl('radio', '1 km');
    await pressButton('Clear local data');
    expect(screen.getByText(/favourites.*unsent reports/)).toBeOnTheScreen();

    await pressDialogButton('Cancel');
    expect(getRadio('1 km')).toBeChecked();
  });

  test('removes settings, favourites and unsent reports', async () => {
    await pressControl('radio', '1 km');
    await setConnection(device, false);
    await openTab('Map');
    await pressButton('Details');
    await pressControl('checkbox', 'Favourite');
    await sendReport();
    await pressButton('Back');
    await openTab('Settings');
    expect(
      screen.getByText('1 report is waiting to be sent.'),
    ).toBeOnTheScreen();

    await pressButton('Clear local data');
    await pressDialogButton('Clear');
    expect(getAlert('Local data cleared')).toBeOnTheScreen();
    expect(getRadio('3 km')).toBeChecked();
    expect(screen.queryByText(/waiting to be sent/)).not.toBeOnTheScreen();

    await openTab('Favourites');
    expect(getRowNames()).toEqual([]);
  });
});

describe('Save all of Japan', () => {
  const SAVED_TEXT = '3 spots · saved 14 Jan 2027';

  async function restartOfflineAt(position) {
    await setConnection(device, false);
    device.services.location.getPosition.mockResolvedValue(position);
    await restartApp(device);
  }

  test('shows progress, and then the spot count and date', async () => {
    setResponse(device, { delayMs: 500 });
    await pressButton('Save');
    expect(
      screen.getByRole('progressbar', { name: 'Saving… 0%' }),
    ).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  test('makes an area that was never browsed work offline', async () => {
    await pressButton('Save');
    await restartOfflineAt(KYOTO);

    expect(getCard()).toHaveAccessibleName(/Kyoto cafe, Cafe, 150 m/);
    expect(getAlert('Offline – data from 14 Jan')).toBeOnTheScreen();
  });

  test('offline, an area without spots is known to be empty', async () => {
    await pressButton('Save');
    await restartOfflineAt(moveNorth(KYOTO, 20_150));

    expect(getHeading('No spots within 3 km')).toBeOnTheScreen();
    expect(getButton(/^Nearest: Kyoto cafe, 20 km/)).toBeOnTheScreen();
  });

  test('a failed update keeps the saved spots and offers a retry', async () => {
    await pressButton('Save');
    device.backend.spots.push(createSpot());
    setResponse(device, { response: SERVER_ERROR });
    await pressButton('Update');
    expect(getAlert(/^Saving stopped/)).toBeOnTheScreen();
    expect(screen.getByText(SAVED_TEXT)).toBeOnTheScreen();

    setResponse(device);
    await pressButton('Try again');
    expect(screen.getByText(/^4 spots · saved/)).toBeOnTheScreen();
  });

  test('"Remove" deletes the saved spots after a confirmation', async () => {
    await pressButton('Save');
    await pressButton('Remove');
    await pressDialogButton('Remove spots');
    await restartOfflineAt(KYOTO);

    expect(getHeading('Connect to load spots')).toBeOnTheScreen();
  });
});

test('the data notice says that the install ID outlives clearing', async () => {
  await pressButton('How anonymous reports work');

  expect(screen.getByText(/The random ID stays/)).toBeOnTheScreen();
});

test('a data source links to its web page', async () => {
  await pressButton('Data sources and licences');
  await createUser().press(
    screen.getAllByRole('link', { name: /OpenStreetMap/ })[0],
  );

  expect(device.services.links.openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});
