import {
  createDailyHours,
  createSpot,
  moveNorth,
  SHIBUYA,
} from '../support/fixtures';
import { KYOTO, PLACES } from '../support/placeFixtures';
import {
  advanceTime,
  launchOnNewDevice,
  runAndAdvance,
} from '../support/renderApp';
import {
  getCard,
  getHeading,
  getPinLabels,
  getPinNames,
  queryButton,
} from '../support/screenQueries';
import {
  openTab,
  pressButton,
  pressDialogButton,
  searchArea,
} from '../support/userActions';

const POSITION_REFRESH_MS = 3 * 60_000;
const NORTH_AREA = moveNorth(SHIBUYA, 6000);
const spots = [
  createSpot({ name: 'Komorebi', distanceMeters: 280 }),
  createSpot({ name: 'North', distanceMeters: 6100 }),
];

const panMap = (device, region) =>
  runAndAdvance(() => device.map.panTo(region));

async function walkNorth(device, distanceMeters) {
  const position = moveNorth(SHIBUYA, distanceMeters);
  device.services.location.getPosition.mockResolvedValue(position);
  await advanceTime(POSITION_REFRESH_MS);
  return position;
}

describe('camera', () => {
  let device;

  beforeEach(async () => {
    device = await launchOnNewDevice({ spots, places: PLACES });
  });

  test('follows a position refresh', async () => {
    const position = await walkNorth(device, 100);

    expect(device.map.region).toMatchObject(position);
  });

  test('stays where the user panned it during a position refresh', async () => {
    await panMap(device, NORTH_AREA);
    await walkNorth(device, 100);

    expect(getCard()).toHaveAccessibleName(/Komorebi, Cafe, 180 m/);
    expect(device.map.region).toMatchObject(NORTH_AREA);
  });

  test('returns to the position on recentre', async () => {
    await panMap(device, NORTH_AREA);
    await pressButton('Recentre on my location');

    expect(device.map.region).toMatchObject(SHIBUYA);
    expect(queryButton('Search this area')).not.toBeOnTheScreen();
  });

  test('moves to a searched place after a pan', async () => {
    await panMap(device, NORTH_AREA);
    await searchArea('京都');

    expect(device.map.region).toMatchObject(KYOTO);
  });

  test('returns to the position when clearing local data removes the searched area', async () => {
    await panMap(device, NORTH_AREA);
    await pressButton('Search this area');
    await openTab('Settings');
    await pressButton('Clear local data');
    await pressDialogButton('Clear');

    expect(device.map.region).toMatchObject(SHIBUYA);
  });

  test('"Search this area" measures from the centre of the map', async () => {
    await panMap(device, NORTH_AREA);
    await pressButton('Search this area');

    expect(getCard()).toHaveAccessibleName(
      /North, Cafe, 100 m.*From the searched area/,
    );
    expect(queryButton('Search this area')).not.toBeOnTheScreen();
  });

  test('a short pan does not offer "Search this area"', async () => {
    await panMap(device, moveNorth(SHIBUYA, 50));

    expect(queryButton('Search this area')).not.toBeOnTheScreen();
  });
});

describe('pins', () => {
  test('each names its state', async () => {
    await launchOnNewDevice({
      spots: [
        createSpot({ name: 'A', distanceMeters: 200 }),
        createSpot({
          name: 'B',
          distanceMeters: -200,
          hours: createDailyHours('17:00', '23:00'),
        }),
        createSpot({ name: 'C', distanceMeters: 500, hours: [] }),
        createSpot({ name: 'D', distanceMeters: -500, status: 'flagged' }),
      ],
    });

    expect(getPinLabels()).toEqual([
      'A, Cafe, Open · closes 22:00.',
      'B, Cafe, Closed – opens 17:00.',
      'C, Cafe, Hours unknown.',
      'D, Cafe, Open · closes 22:00, May have no outlet.',
    ]);
  });

  test('pressing one opens its detail', async () => {
    await launchOnNewDevice({ spots });
    await pressButton(/^Komorebi, Cafe, Open/);

    expect(getHeading('Komorebi')).toBeOnTheScreen();
  });
});

describe('clusters', () => {
  beforeEach(() =>
    launchOnNewDevice({
      spots: ['A', 'B', 'C'].map((name, index) =>
        createSpot({ name, distanceMeters: 300 + index * 15 }),
      ),
    }),
  );

  test("adjacent spots form a cluster without the card's spot", () => {
    expect(getPinNames()).toEqual(['2 spots', 'A']);
  });

  test('pressing one zooms in until its spots separate', async () => {
    await pressButton('2 spots');

    expect(getPinNames()).toEqual(['A', 'B', 'C']);
  });
});
