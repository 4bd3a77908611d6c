import { screen } from '@testing-library/react-native';
import { createSpot, parseJapanTime } from '../support/fixtures';
import { setResponse } from '../support/networkResponses';
import { PLACES } from '../support/placeFixtures';
import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  restartApp,
} from '../support/renderApp';
import {
  getAlert,
  getAnnouncements,
  getButton,
  getCard,
  getHeading,
  getMap,
  getPinNames,
  queryButton,
} from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  DIALOG_FADE_MS,
  openTab,
  pressButton,
  pressDialogButton,
  resumeApp,
  typeText,
} from '../support/userActions';

const LOCATION_OFF = 'Location off – search by area';
const EXPLANATION = 'Find the nearest outlet';
const BUSAN = { lat: 35.1796, lng: 129.0756 };
const GPS_TIMEOUT_MS = 10_000;
const spots = [createSpot({ name: 'Komorebi', distanceMeters: 280 })];

const suspendGps = device =>
  device.services.location.getPosition.mockReturnValue(new Promise(() => {}));

describe('permission', () => {
  test('the explanation comes before the system prompt', async () => {
    const { services } = await launchOnNewDevice({ permission: 'denied' });
    expect(getHeading(EXPLANATION)).toBeOnTheScreen();
    expect(services.location.requestPermission).not.toHaveBeenCalled();

    await pressDialogButton('Continue');
    expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('location is not announced as off before the user has answered', async () => {
    const device = createTestDevice({ spots, permission: 'denied' });
    device.services.location.requestPermission.mockReturnValue(
      new Promise(() => {}),
    );
    await launchApp(device);
    await pressDialogButton('Continue');

    expect(getAnnouncements()).toEqual([]);
  });

  test('after a refusal, a restart does not ask again', async () => {
    const device = await launchOnNewDevice({ permission: 'denied' });
    await pressDialogButton('Continue');
    await restartApp(device);

    expect(screen.queryByText(EXPLANATION)).not.toBeOnTheScreen();
    expect(device.services.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('without it, the first launch centres on central Tokyo', async () => {
    const { map } = await launchOnNewDevice({ permission: 'blocked' });

    expect(map.region.lat).toBeCloseTo(35.68);
    expect(map.region.lng).toBeCloseTo(139.77);
    expect(screen.getByText('From Tokyo Station')).toBeOnTheScreen();
  });

  test('central Tokyo is not labelled as a searched area', async () => {
    await launchOnNewDevice({ permission: 'blocked' });

    expect(getMap().getByRole('img')).toHaveAccessibleName(/Tokyo Station/);
  });

  test('when it is blocked, recentring offers the system settings', async () => {
    const { services } = await launchOnNewDevice({ permission: 'blocked' });
    await pressButton('Recentre on my location');
    await pressDialogButton('Open settings');

    expect(services.location.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
  });

  test('granting it in the system settings takes effect on resume', async () => {
    const device = await launchOnNewDevice({ spots, permission: 'blocked' });
    device.services.location.checkPermission.mockResolvedValue('precise');
    await resumeApp(device);

    expect(getCard()).toHaveAccessibleName(/Komorebi, Cafe, 280 m/);
    expect(queryButton(LOCATION_OFF)).not.toBeOnTheScreen();
  });

  test('the blocked dialog closes once the permission is granted', async () => {
    const device = await launchOnNewDevice({ spots, permission: 'blocked' });
    await pressButton('Recentre on my location');
    device.services.location.checkPermission.mockResolvedValue('precise');
    await resumeApp(device);
    await advanceTime(DIALOG_FADE_MS);

    expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
  });

  test('an approximate permission marks distances, with no banner', async () => {
    await launchOnNewDevice({ spots, permission: 'approximate' });
    expect(getCard()).toHaveAccessibleName(/~280 m.*Approximate location/);
    expect(queryButton(LOCATION_OFF)).not.toBeOnTheScreen();

    await openTab('Nearby');
    await pressButton(/^Komorebi, Cafe, ~280 m/);
    expect(screen.getByText(/~280 m/)).toBeOnTheScreen();
  });
});

describe('slow GPS', () => {
  test('a restart shows the stored card as "Locating…" before GPS or the server answers', async () => {
    const device = await launchOnNewDevice({ spots });
    suspendGps(device);
    setResponse(device, { delayMs: 5000 });
    jest.setSystemTime(parseJapanTime('2027-01-16T12:00'));
    await restartApp(device);

    expect(getCard()).toHaveAccessibleName(/Komorebi.*280 m.*Locating…/);
  });

  test('a timeout falls back to the last known location', async () => {
    const device = await launchOnNewDevice({ spots });
    suspendGps(device);
    await restartApp(device);
    await advanceTime(GPS_TIMEOUT_MS);

    expect(getCard()).toHaveAccessibleName(/280 m.*Last known location/);
    expect(queryButton(LOCATION_OFF)).not.toBeOnTheScreen();
  });

  test('the first launch shows a loading state and no origin pin', async () => {
    const device = createTestDevice({ spots });
    suspendGps(device);
    await launchApp(device);

    expect(screen.getByText('Locating…')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(getMap().queryByRole('img')).not.toBeOnTheScreen();
  });

  test('a timeout with no stored position shows the location banner', async () => {
    const device = createTestDevice({ spots });
    suspendGps(device);
    await launchApp(device);
    await advanceTime(GPS_TIMEOUT_MS);

    expect(getButton(LOCATION_OFF)).toBeOnTheScreen();
  });
});

describe('recentring after the first position failed', () => {
  let getPosition;

  beforeEach(async () => {
    const device = createTestDevice();
    getPosition = device.services.location.getPosition;
    getPosition.mockRejectedValue(new Error('Location is turned off.'));
    await launchApp(device);
  });

  test('shows "Locating…" during the attempt', async () => {
    getPosition.mockReturnValue(new Promise(() => {}));
    await pressButton('Recentre on my location');

    expect(
      screen.getByText('From Tokyo Station · Locating…'),
    ).toBeOnTheScreen();
  });

  test('says what to check when it fails again', async () => {
    await pressButton('Recentre on my location');

    expect(getAlert(/^Could not find you/)).toBeOnTheScreen();
  });
});

test('outside Japan, a banner says so and area search still works', async () => {
  await launchOnNewDevice({ spots, places: PLACES, position: BUSAN });
  await pressButton('Spots are listed for Japan only');
  await typeText('Place name', '1500002', { submitEditing: true });

  expect(getPinNames()).toEqual(['Komorebi']);
});
