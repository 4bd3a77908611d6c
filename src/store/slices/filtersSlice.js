import { createSlice } from '@reduxjs/toolkit';
import { localDataCleared } from '../actions';

/** @type {import('../../domain/filters').Filters} */
const initialState = { categories: [], isOpenNow: false, isPcAndWifi: false };

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    categoryToggled(state, { payload: category }) {
      state.categories = state.categories.includes(category)
        ? state.categories.filter(
            selectedCategory => selectedCategory !== category,
          )
        : [...state.categories, category];
    },
    openNowToggled(state) {
      state.isOpenNow = !state.isOpenNow;
    },
    pcAndWifiToggled(state) {
      state.isPcAndWifi = !state.isPcAndWifi;
    },
    filtersCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(localDataCleared, () => initialState),
});

export const {
  categoryToggled,
  openNowToggled,
  pcAndWifiToggled,
  filtersCleared,
} = filtersSlice.actions;
export const selectFilters = filtersSlice.selectSlice;
