import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { getTileKey, indexSpotsById } from '../../domain/tiles';
import { localDataCleared, userDataLoaded } from '../actions';
import { batchDownloaded } from './downloadSlice';
import { tilesFetched } from './tilesSlice';

/** @typedef {{spotId: string, addedAt: string, snapshot: import('../../api/schema').Spot, isListed: boolean}} Favourite */

export const favouritesSlice = createSlice({
  name: 'favourites',
  /** @type {Favourite[]} Newest first. */
  initialState: [],
  reducers: {
    favouriteAdded: (favourites, { payload: favourite }) =>
      [
        favourite,
        ...favourites.filter(({ spotId }) => spotId !== favourite.spotId),
      ].sort(
        (first, second) =>
          Date.parse(second.addedAt) - Date.parse(first.addedAt),
      ),
    favouriteRemoved: (favourites, { payload: spotId }) =>
      favourites.filter(favourite => favourite.spotId !== spotId),
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (_favourites, { payload }) => payload.favourites)
      .addCase(localDataCleared, () => [])
      .addMatcher(
        isAnyOf(tilesFetched, batchDownloaded),
        (favourites, { payload: tiles }) => {
          const spotsById = indexSpotsById(tiles);
          const tileKeys = tiles.map(tile => tile.tileKey);
          for (const favourite of favourites) {
            if (spotsById.has(favourite.spotId)) {
              favourite.snapshot = spotsById.get(favourite.spotId);
              favourite.isListed = true;
            } else if (tileKeys.includes(getTileKey(favourite.snapshot))) {
              favourite.isListed = false;
            }
          }
        },
      ),
  selectors: {
    selectFavourites: favourites => favourites,
    selectFavourite: (favourites, spotId) =>
      favourites.find(favourite => favourite.spotId === spotId),
  },
});

export const { favouriteAdded, favouriteRemoved } = favouritesSlice.actions;
export const { selectFavourites, selectFavourite } = favouritesSlice.selectors;
