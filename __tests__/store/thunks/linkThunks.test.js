import { mapAreaSelected } from '../../../src/store/slices/areaSlice';
import { openDirections } from '../../../src/store/thunks/linkThunks';
import { createSpot } from '../../support/fixtures';
import { createTestDevice } from '../../support/testDevice';
import { startStore } from '../../support/testStore';

let openUrl;
let app;
beforeEach(async () => {
  const device = createTestDevice();
  openUrl = device.services.links.openUrl;
  app = await startStore(device);
});

test('a failure to open the map app shows a toast', async () => {
  openUrl.mockRejectedValue(new Error('No Activity found'));
  await app.dispatch(openDirections(createSpot()));

  expect(app.getToastNames()).toEqual(['directionsFailed']);
});

test('the travel mode depends on the position, not on the searched area', async () => {
  const distantSpot = createSpot({ distanceMeters: 100_000 });
  await app.dispatch(mapAreaSelected(distantSpot));
  await app.dispatch(openDirections(distantSpot));

  expect(openUrl).toHaveBeenCalledWith(expect.not.stringContaining('dirflg'));
});
