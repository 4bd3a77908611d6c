import { AREA_SEARCH } from '../../../src/config/constants';
import { areaSlice, placeSelected } from '../../../src/store/slices/areaSlice';

const getRecentLatitudes = selectedLatitudes =>
  selectedLatitudes
    .map(lat =>
      placeSelected({ name: '府中駅', placeType: 'station', lat, lng: 135 }),
    )
    .reduce((state, action) => areaSlice.reducer(state, action), undefined)
    .recentPlaces.map(place => place.lat);

test('a repeated place moves to the front, and places that share a name stay apart', () => {
  expect(getRecentLatitudes([34, 35, 34])).toEqual([34, 35]);
});

test('the oldest recent places are removed past the limit', () => {
  const latitudes = Array.from({ length: 20 }, (_item, index) => 25 + index);

  expect(getRecentLatitudes(latitudes)).toEqual(
    latitudes.slice(-AREA_SEARCH.MAX_RECENT_PLACE_COUNT).reverse(),
  );
});
