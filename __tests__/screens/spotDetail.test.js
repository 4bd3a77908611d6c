import { screen } from '@testing-library/react-native';
import { createDailyHours, createSpot } from '../support/fixtures';
import {
  launchOnNewDevice,
  pressControl,
  restartApp,
} from '../support/renderApp';
import {
  getAlert,
  getHeading,
  getLabel,
  queryButton,
} from '../support/screenQueries';
import {
  openTab,
  pressButton,
  resumeApp,
  setConnection,
} from '../support/userActions';

async function openDetail(spotFields, time) {
  const device = await launchOnNewDevice({
    time,
    spots: [createSpot({ name: 'Komorebi', ...spotFields })],
  });
  await pressButton('Details');
  return device;
}

const getHoursRowLabels = () =>
  screen.getAllByLabelText(/^(\w+day|Public holidays)\b/).map(getLabel);

test("shows the spot's facts", async () => {
  await openDetail({
    outletNote: 'カウンター席',
    hasWifi: true,
    closedDays: { weekdays: [3] },
    sourceName: 'OpenStreetMap',
  });

  [
    'Cafe · 280 m · 4 min walk',
    'Open · closes 22:00',
    /verified 20 Nov 2026/,
    /Counter seats/,
    /PC-friendly · Wi-Fi/,
    /© OpenStreetMap contributors/,
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('qualifies facts that are unverified or inferred from the chain', async () => {
  await openDetail({
    lastVerifiedAt: null,
    outletEvidence: 'chain',
    hasWifi: true,
  });

  expect(screen.getByText(/Not verified yet/)).toBeOnTheScreen();
  expect(screen.getByText(/Wi-Fi at most branches/)).toBeOnTheScreen();
  // Beside the open state and beside the table.
  expect(screen.getAllByText('Hours not verified')).toHaveLength(2);
});

test('the address can be selected', async () => {
  await openDetail();

  expect(screen.getByText('〒150-0002 東京都渋谷区渋谷1丁目')).toHaveProp(
    'selectable',
    true,
  );
});

describe('hours table', () => {
  test("lists each weekday's intervals and marks today in Japan", async () => {
    const hours = [
      { day: 1, open: '11:00', close: '14:00' },
      { day: 1, open: '17:00', close: '22:00' },
      { day: 2, open: '08:00', close: '22:00' },
      { day: 3, open: '08:00', close: '22:00' },
      { day: 5, open: '10:00', close: '26:00' },
      { day: 6, open: '00:00', close: '24:00' },
    ];
    // In UTC and in America, it is still Tuesday.
    await openDetail(
      { hours, closedDays: { weekdays: [2] } },
      '2027-01-13T08:30',
    );

    expect(getHoursRowLabels()).toEqual([
      'Monday, 11:00–14:00, 17:00–22:00.',
      'Tuesday, Closed.',
      'Wednesday · Today, 08:00–22:00.',
      'Thursday, Closed.',
      'Friday, 10:00–02:00 (next day).',
      'Saturday, Open 24 hours.',
      'Sunday, Closed.',
    ]);
  });

  test('on a public holiday, marks the holiday hours as today', async () => {
    const holidayHours = [{ open: '09:00', close: '18:00' }];
    await openDetail({ holidayHours }, '2027-01-11T08:00');

    expect(
      getHoursRowLabels().filter(label => label.includes('Today')),
    ).toEqual(['Public holidays · Today, 09:00–18:00.']);
  });

  test("without hours, gives the source's text", async () => {
    await openDetail({ hours: [], hoursNote: '施設に準ずる' });

    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
    expect(screen.getByText('施設に準ずる')).toBeOnTheScreen();
  });
});

test('a toast says when no map app opens', async () => {
  const { services } = await openDetail();
  services.links.openUrl.mockRejectedValue(new Error('No activity found'));
  await pressButton('Directions');

  expect(getAlert('Could not open a map app')).toBeOnTheScreen();
});

test('a correction that arrives while it is open is shown', async () => {
  const device = await openDetail();
  device.backend.spots[0].hours = createDailyHours('08:00', '20:00');
  await resumeApp(device, '2027-01-16T12:00');

  expect(screen.getByText('Open · closes 20:00')).toBeOnTheScreen();
});

test('a spot that is hidden while open stays readable, with no open state or report button', async () => {
  const device = await openDetail();
  device.backend.spots[0].status = 'hidden';
  await resumeApp(device, '2027-01-16T12:00');

  expect(getHeading('Komorebi')).toBeOnTheScreen();
  expect(getAlert(/^No longer listed/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Open · /)).not.toBeOnTheScreen();
  expect(queryButton('Report')).not.toBeOnTheScreen();
});

test("opens offline from a favourite's snapshot when its tile is not cached", async () => {
  const device = await openDetail();
  await pressControl('checkbox', 'Favourite');
  const { entries } = device.services.storage;
  [...entries.keys()]
    .filter(key => key.includes('tile'))
    .forEach(key => entries.delete(key));
  await setConnection(device, false);
  await restartApp(device);
  expect(getHeading('Connect to load spots')).toBeOnTheScreen();

  await openTab('Favourites');
  await pressButton(/^Komorebi, /);
  expect(screen.getByText(/東京都渋谷区渋谷1丁目/)).toBeOnTheScreen();
  expect(screen.getByText('Open · closes 22:00')).toBeOnTheScreen();
});
