import { createSlice } from '@reduxjs/toolkit';
import { AREA_SEARCH } from '../../config/constants';
import { getPlaceKey } from '../../domain/places';
import { localDataCleared, userDataLoaded } from '../actions';

const initialState = { searchedArea: null, recentPlaces: [] };

export const areaSlice = createSlice({
  name: 'area',
  initialState,
  reducers: {
    placeSelected(state, { payload: place }) {
      const otherPlaces = state.recentPlaces.filter(
        recentPlace => getPlaceKey(recentPlace) !== getPlaceKey(place),
      );
      state.recentPlaces = [place, ...otherPlaces].slice(
        0,
        AREA_SEARCH.MAX_RECENT_PLACE_COUNT,
      );
      state.searchedArea = {
        lat: place.lat,
        lng: place.lng,
        name: place.name,
        nameEn: place.nameEn,
      };
    },
    mapAreaSelected(state, { payload: { lat, lng } }) {
      state.searchedArea = { lat, lng, name: null, nameEn: null };
    },
    searchedAreaCleared(state) {
      state.searchedArea = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (state, { payload }) => {
        state.recentPlaces = payload.recentPlaces;
      })
      .addCase(localDataCleared, () => initialState),
  selectors: { selectRecentPlaces: state => state.recentPlaces },
});

export const { placeSelected, mapAreaSelected, searchedAreaCleared } =
  areaSlice.actions;
export const { selectRecentPlaces } = areaSlice.selectors;
