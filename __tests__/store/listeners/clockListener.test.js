import { DAY_MS, MINUTE_MS } from '../../../src/config/constants';
import {
  selectFilteredEntries,
  selectNearest,
} from '../../../src/store/selectors/spotSelectors';
import { mapAreaSelected } from '../../../src/store/slices/areaSlice';
import { clockTicked } from '../../../src/store/slices/deviceSlice';
import { openNowToggled } from '../../../src/store/slices/filtersSlice';
import { submitReport } from '../../../src/store/thunks/reportThunks';
import {
  createDailyHours,
  createSpot,
  parseJapanTime,
} from '../../support/fixtures';
import {
  clearRequests,
  SERVER_ERROR,
  setResponse,
} from '../../support/networkResponses';
import { createTestDevice } from '../../support/testDevice';
import { startStore } from '../../support/testStore';

const closingSpot = createSpot({ hours: createDailyHours('08:00', '22:00') });
const lateSpot = createSpot({
  distanceMeters: 900,
  hours: createDailyHours('08:00', '24:00'),
});

let device;
let app;
beforeEach(async () => {
  device = createTestDevice({
    spots: [closingSpot, lateSpot],
    time: '2027-01-14T21:59:20',
  });
  app = await startStore(device);
});

test('the card and the "Open now" list change on the minute', async () => {
  await app.dispatch(openNowToggled());
  await jest.advanceTimersByTimeAsync(39_999);
  expect(app.getCardSpotId()).toBe(closingSpot.id);

  await jest.advanceTimersByTimeAsync(1);
  expect(app.getCardSpotId()).toBe(lateSpot.id);
  expect(app.select(selectFilteredEntries)).toMatchObject([{ spot: lateSpot }]);
});

test('the card changes on resume', async () => {
  await app.setForeground(false);
  jest.setSystemTime(parseJapanTime('2027-01-14T22:05'));
  await app.setForeground(true);

  expect(app.getCardSpotId()).toBe(lateSpot.id);
});

test('no timer, request or fix runs in the background', async () => {
  setResponse(device, { response: SERVER_ERROR });
  await app.dispatch(
    submitReport(lateSpot, { reason: 'no_outlet', comment: '' }),
  );
  await app.setForeground(false);
  clearRequests(device);
  device.services.location.getPosition.mockClear();
  expect(jest.getTimerCount()).toBe(0);

  await jest.advanceTimersByTimeAsync(2 * DAY_MS);
  await app.setConnected(false);
  await app.setConnected(true);
  expect(device.network.requests).toEqual([]);
  expect(device.services.location.getPosition).not.toHaveBeenCalled();
});

test("the card's selector does not retain a result for every past minute", async () => {
  await app.dispatch(mapAreaSelected(closingSpot));
  const startMs = Date.now();
  const firstResult = app.select(selectNearest);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  await app.dispatch(clockTicked(startMs));

  expect(app.select(selectNearest)).toEqual(firstResult);
  expect(app.select(selectNearest)).not.toBe(firstResult);
});
