import { screen } from '@testing-library/react-native';
import { createSpot, moveNorth, SHIBUYA } from '../support/fixtures';
import {
  getRequests,
  SERVER_ERROR,
  setResponse,
} from '../support/networkResponses';
import { KYOTO, PLACES } from '../support/placeFixtures';
import {
  advanceTime,
  launchOnNewDevice,
  pressControl,
  restartApp,
} from '../support/renderApp';
import {
  getAlert,
  getButton,
  getCard,
  getHeading,
  getMap,
  queryButton,
} from '../support/screenQueries';
import {
  getField,
  pasteText,
  pressButton,
  resumeApp,
  searchArea,
  setConnection,
  typeText,
} from '../support/userActions';

const KYOTO_RESULT = /^京都駅, Kyoto Station/;
const OFFLINE_TITLE = /^Offline – can’t search/;
const spots = [
  createSpot({ name: 'Shibuya cafe' }),
  createSpot({ name: 'Kyoto cafe', ...moveNorth(KYOTO, 150) }),
];
let device;

async function openSearch(deviceOptions) {
  device = await launchOnNewDevice({ spots, places: PLACES, ...deviceOptions });
  await pressButton('Search by area');
}

const getSentQueries = () =>
  getRequests(device, '/places').map(({ query }) => query.q);

const submitField = label => typeText(label, '', { submitEditing: true });

describe('validation', () => {
  beforeEach(() => openSearch());

  test('the postal code field inserts the hyphen', async () => {
    await pressControl('radio', 'Postal code');
    await typeText('Postal code', '1500002');

    expect(getField('Postal code')).toHaveDisplayValue('150-0002');
    expect(getSentQueries()).toEqual(['1500002']);
  });

  test.each([
    ['Postal code', '150-0002'],
    ['Postal code', '〒１５０－０００２'],
    ['Place name', '〒１５０－０００２'],
  ])('the "%s" mode accepts %s', async (mode, text) => {
    await pressControl('radio', mode);
    await typeText(mode, text);

    expect(getButton(/^〒150-0002 渋谷区渋谷/)).toBeOnTheScreen();
  });

  test.each([
    ['150', /all 7 digits/],
    ['a', 'Enter at least 2 characters.'],
    ['津', /駅.*市/],
  ])(
    '"%s" sends no request, and is an error only on submit',
    async (text, expectedError) => {
      await typeText('Place name', text);
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

      await submitField('Place name');
      expect(getAlert(expectedError)).toBeOnTheScreen();
      expect(getSentQueries()).toEqual([]);
    },
  );

  test('61 characters are an error at once, with no request', async () => {
    await pasteText('Place name', 'a'.repeat(61));
    await advanceTime(1000);

    expect(getAlert('Use at most 60 characters.')).toBeOnTheScreen();
    expect(getSentQueries()).toEqual([]);
  });
});

describe('results', () => {
  beforeEach(() => openSearch());

  test('quick typing sends one request', async () => {
    for (const text of ['Ky', 'Kyo', 'Kyot', 'Kyoto']) {
      await pasteText('Place name', text);
      await advanceTime(150);
    }
    expect(
      screen.getByRole('progressbar', { name: 'Searching' }),
    ).toBeOnTheScreen();

    await advanceTime(500);
    expect(getSentQueries()).toEqual(['Kyoto']);
  });

  test('an outdated response that arrives last is discarded', async () => {
    setResponse(device, { delayMs: 2000 });
    await typeText('Place name', '府中');
    setResponse(device);
    await pasteText('Place name', '京都');
    await advanceTime(2000);

    expect(getButton(KYOTO_RESULT)).toBeOnTheScreen();
    expect(screen.queryAllByText('府中駅')).toEqual([]);
  });

  test('earlier results come with a loading indicator during the next search', async () => {
    await typeText('Place name', 'Kyoto');
    await pasteText('Place name', 'Sapporo');

    expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
  });

  test('the results of cleared text do not return during the next search', async () => {
    await typeText('Place name', '京都');
    await pressButton('Clear text');
    await pasteText('Place name', '府中');

    expect(queryButton(KYOTO_RESULT)).not.toBeOnTheScreen();
  });

  test('places with one name are told apart by prefecture, and wait for a choice', async () => {
    await typeText('Place name', '府中', { submitEditing: true });

    expect(getButton(/^府中駅.*Tokyo/)).toBeOnTheScreen();
    expect(getButton(/^府中駅.*Hiroshima/)).toBeOnTheScreen();
  });

  test('no match shows "No place found"', async () => {
    await typeText('Place name', '%%');

    expect(getHeading('No place found')).toBeOnTheScreen();
  });

  test('offline, it says so and searches on reconnection', async () => {
    await setConnection(device, false);
    await typeText('Place name', '京都');
    expect(getHeading(OFFLINE_TITLE)).toBeOnTheScreen();

    await setConnection(device, true);
    await advanceTime(500);
    expect(getButton(KYOTO_RESULT)).toBeOnTheScreen();
  });

  test('results stay through an unstable connection', async () => {
    await typeText('Place name', '京都');
    await setConnection(device, false);
    setResponse(device, { response: SERVER_ERROR });
    await setConnection(device, true);
    await advanceTime(500);

    expect(getButton(KYOTO_RESULT)).toBeOnTheScreen();
  });

  test.each([
    ['"Try again"', () => pressButton('Try again')],
    ["the keyboard's search key", () => submitField('Place name')],
  ])(
    'after a server error, %s repeats the search',
    async (_title, retrySearch) => {
      setResponse(device, { response: SERVER_ERROR });
      await typeText('Place name', '府中');
      setResponse(device);
      await retrySearch();
      await advanceTime(500);

      expect(screen.getAllByText('府中駅')).toHaveLength(2);
    },
  );
});

describe('choosing a place', () => {
  async function chooseKyoto(deviceOptions) {
    await openSearch(deviceOptions);
    await typeText('Place name', '京都');
    await pressButton(KYOTO_RESULT);
  }

  test('marks it on the Map and measures distances from it', async () => {
    await chooseKyoto();

    expect(
      getMap().getByRole('img', { name: 'Searched area' }),
    ).toBeOnTheScreen();
    expect(getCard()).toHaveAccessibleName(
      /Kyoto cafe, Cafe, 150 m.*From Kyoto Station/,
    );
  });

  test("one tap returns to the user's position", async () => {
    await chooseKyoto();
    await pressButton('Back to my location');

    expect(device.map.region).toMatchObject(SHIBUYA);
    expect(getCard()).toHaveAccessibleName(/Shibuya cafe/);
  });

  test.each([
    ['stays after 30 minutes', '2027-01-14T12:30', /Kyoto cafe/],
    ['ends after 2 hours', '2027-01-14T14:00', /Shibuya cafe/],
  ])('it %s in the background', async (_name, time, expectedName) => {
    await chooseKyoto();
    await resumeApp(device, time);

    expect(getCard()).toHaveAccessibleName(expectedName);
  });

  test('collapses the sheet, which would cover it', async () => {
    await chooseKyoto();
    await pressButton('More spots nearby');
    await searchArea('1500002');

    expect(getButton('More spots nearby')).toBeCollapsed();
  });

  test('keeps it as a recent search, which works offline after a restart', async () => {
    await chooseKyoto();
    await setConnection(device, false);
    await restartApp(device);
    await pressButton('Search by area');
    await pressButton(/^Recent, 京都駅/);

    expect(getCard()).toHaveAccessibleName(/Kyoto cafe/);
  });

  test('with location off, the next launch starts there', async () => {
    await chooseKyoto({ permission: 'blocked' });
    await restartApp(device);

    expect(getCard()).toHaveAccessibleName(/Kyoto cafe.*From Kyoto Station/);
  });
});
