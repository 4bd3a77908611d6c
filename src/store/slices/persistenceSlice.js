import { createSlice } from '@reduxjs/toolkit';
import { localDataCleared, userDataLoaded } from '../actions';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: {
    isLoaded: false,
    /** Entries that may hold data that the app could not read. It never overwrites them. */
    unreadableEntryNames: [],
  },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (state, { payload }) => {
        state.isLoaded = true;
        state.unreadableEntryNames = payload.unreadableEntryNames;
      })
      .addCase(localDataCleared, state => {
        state.unreadableEntryNames = [];
      }),
  selectors: { selectIsUserDataLoaded: state => state.isLoaded },
});

export const { selectIsUserDataLoaded } = persistenceSlice.selectors;
