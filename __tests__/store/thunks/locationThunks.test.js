import { DAY_MS, MINUTE_MS } from '../../../src/config/constants';
import {
  selectIsOriginApproximate,
  selectLocationNotice,
  selectNeedsLocationExplanation,
  selectOrigin,
  selectPositionStatus,
} from '../../../src/store/selectors/originSelectors';
import { selectNearest } from '../../../src/store/selectors/spotSelectors';
import { mapAreaSelected } from '../../../src/store/slices/areaSlice';
import { selectPosition } from '../../../src/store/slices/locationSlice';
import {
  requestLocationPermission,
  returnToPosition,
} from '../../../src/store/thunks/locationThunks';
import { createSpot, moveNorth, SHIBUYA } from '../../support/fixtures';
import { createTestDevice } from '../../support/testDevice';
import { createPendingPromise, startStore } from '../../support/testStore';

const BUSAN = { lat: 35.18, lng: 129.08 };
const spot = createSpot({ distanceMeters: 280 });
const resolveAfter = (delayMs, value) => () =>
  new Promise(resolve => setTimeout(resolve, delayMs, value));

let device;
let location;
beforeEach(() => {
  device = createTestDevice({ spots: [spot] });
  location = device.services.location;
});

describe('without permission', () => {
  let app;
  beforeEach(async () => {
    location.checkPermission.mockResolvedValue('denied');
    app = await startStore(device);
  });

  test('explains before the system prompt', () => {
    expect(app.select(selectNeedsLocationExplanation)).toBe(true);
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('locates once the prompt is accepted', async () => {
    await app.dispatch(requestLocationPermission());

    expect(app.select(selectOrigin)).toMatchObject({
      type: 'position',
      ...SHIBUYA,
    });
  });

  test('never asks again after a denial', async () => {
    location.requestPermission.mockResolvedValue('denied');
    await app.dispatch(requestLocationPermission());
    app = await app.restartApp();

    expect(app.select(selectNeedsLocationExplanation)).toBe(false);
    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('shows the banner over central Tokyo', () => {
    expect(app.select(selectLocationNotice)).toBe('locationOff');
    expect(app.select(selectOrigin).name).toBe('東京駅');
  });

  test('starts at the last used area', async () => {
    await app.dispatch(mapAreaSelected(SHIBUYA));
    app = await app.restartApp();

    expect(app.select(selectOrigin)).toMatchObject({
      type: 'lastArea',
      ...SHIBUYA,
    });
  });

  test('applies a permission from the system settings on resume', async () => {
    await app.setForeground(false);
    location.checkPermission.mockResolvedValue('precise');
    await app.setForeground(true);

    expect(app.select(selectOrigin).type).toBe('position');
    expect(app.select(selectLocationNotice)).toBeNull();
  });
});

describe('while GPS does not answer', () => {
  test('shows the stored position as locating, and as last known after 10 s', async () => {
    const firstApp = await startStore(device);
    location.getPosition.mockImplementation(createPendingPromise);
    device.network.respond = createPendingPromise;
    const app = await firstApp.restartApp();
    expect(app.getCardSpotId()).toBe(spot.id);

    await jest.advanceTimersByTimeAsync(9999);
    expect(app.select(selectPositionStatus)).toBe('locating');
    await jest.advanceTimersByTimeAsync(1);
    expect(app.select(selectPositionStatus)).toBe('lastKnown');
    expect(app.select(selectLocationNotice)).toBeNull();
  });

  test('shows the banner without a stored position, until a late fix arrives', async () => {
    location.getPosition.mockImplementation(resolveAfter(20_000, SHIBUYA));
    const app = await startStore(device);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(app.select(selectLocationNotice)).toBe('locationOff');

    await jest.advanceTimersByTimeAsync(10_000);
    expect(app.select(selectLocationNotice)).toBeNull();
  });

  test('discards the fix if the permission is revoked first', async () => {
    location.getPosition.mockImplementation(resolveAfter(5000, SHIBUYA));
    const app = await startStore(device);
    await app.setForeground(false);
    location.checkPermission.mockResolvedValue('blocked');
    await app.setForeground(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.select(selectPosition)).toBeNull();
  });
});

test('approximate permission loads spots, marks distances and shows no banner', async () => {
  location.checkPermission.mockResolvedValue('approximate');
  const app = await startStore(device);

  expect(app.getCardSpotId()).toBe(spot.id);
  expect(app.select(selectIsOriginApproximate)).toBe(true);
  expect(app.select(selectLocationNotice)).toBeNull();
});

test('refreshes the position when it is 2 minutes old', async () => {
  await startStore(device);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS - 1);
  expect(location.getPosition).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(location.getPosition).toHaveBeenCalledTimes(2);
});

test.each([5, 59_000])(
  'refreshes a position from %i ms past the minute before it is 2 minutes old',
  async offsetMs => {
    jest.setSystemTime(Date.now() + offsetMs);
    await startStore(device);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(location.getPosition).toHaveBeenCalledTimes(2);
  },
);

test('discards the stored position when the permission is revoked', async () => {
  const firstApp = await startStore(device);
  location.checkPermission.mockResolvedValue('blocked');
  const app = await firstApp.restartApp();

  expect(app.select(selectPosition)).toBeNull();
});

test('repeats a failed fix on resume, without waiting for 2 minutes', async () => {
  location.getPosition.mockRejectedValueOnce(new Error('Location is off.'));
  const app = await startStore(device);
  await app.setForeground(false);
  await app.setForeground(true);

  expect(app.select(selectPosition)).toEqual(SHIBUYA);
});

test('a permission check that ends in the background defers its fix to the resume', async () => {
  location.checkPermission.mockImplementationOnce(resolveAfter(100, 'precise'));
  const app = await startStore(device);
  await app.setForeground(false);
  await jest.advanceTimersByTimeAsync(100);
  expect(location.getPosition).not.toHaveBeenCalled();

  await app.setForeground(true);
  expect(location.getPosition).toHaveBeenCalledTimes(1);
});

test('outside Japan, shows the notice and still searches an area', async () => {
  location.getPosition.mockResolvedValue(BUSAN);
  const app = await startStore(device);
  expect(app.select(selectLocationNotice)).toBe('outsideJapan');

  await app.dispatch(mapAreaSelected(SHIBUYA));
  expect(app.select(selectNearest).selected.distanceMeters).toBeCloseTo(280);
});

describe('when the last position is abroad and GPS does not answer', () => {
  let app;
  beforeEach(async () => {
    location.getPosition.mockResolvedValue(BUSAN);
    app = await startStore(device);
    await app.setForeground(false);
    jest.setSystemTime(Date.now() + DAY_MS);
    location.getPosition.mockImplementation(createPendingPromise);
  });

  test.each([
    ['launch', async () => (app = await app.restartApp())],
    ['resume', () => app.setForeground(true)],
  ])(
    'a %s does not repeat the outside-Japan notice',
    async (_name, openApp) => {
      await openApp();
      expect(app.select(selectLocationNotice)).toBeNull();

      await jest.advanceTimersByTimeAsync(10_000);
      expect(app.select(selectLocationNotice)).toBe('locationOff');
    },
  );
});

test('measures from a searched area across position refreshes, until recentre', async () => {
  const app = await startStore(device);
  await app.dispatch(mapAreaSelected(moveNorth(SHIBUYA, 1000)));
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(app.select(selectNearest).selected.distanceMeters).toBeCloseTo(720);

  await app.dispatch(returnToPosition());
  expect(app.select(selectNearest).selected.distanceMeters).toBeCloseTo(280);
});
