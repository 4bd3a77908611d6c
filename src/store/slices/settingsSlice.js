import { createSlice } from '@reduxjs/toolkit';
import { RADIUS } from '../../config/constants';
import { localDataCleared, userDataLoaded } from '../actions';

export const DEFAULT_SETTINGS = {
  radiusKm: RADIUS.DEFAULT_KM,
  language: 'system',
  lastCentre: null,
  installId: null,
  hasExplainedLocation: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    radiusChanged(state, { payload: radiusKm }) {
      state.radiusKm = radiusKm;
    },
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
    lastCentreChanged(state, { payload: { lat, lng, name, nameEn } }) {
      state.lastCentre = { lat, lng, name, nameEn };
    },
    installIdCreated(state, { payload: installId }) {
      state.installId = installId;
    },
    locationExplained(state) {
      state.hasExplainedLocation = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (_state, { payload }) => payload.settings)
      .addCase(localDataCleared, ({ installId, hasExplainedLocation }) => ({
        ...DEFAULT_SETTINGS,
        installId,
        hasExplainedLocation,
      })),
  selectors: {
    selectRadiusKm: state => state.radiusKm,
    selectLanguageSetting: state => state.language,
  },
});

export const {
  radiusChanged,
  languageChanged,
  lastCentreChanged,
  installIdCreated,
  locationExplained,
} = settingsSlice.actions;
export const { selectRadiusKm, selectLanguageSetting } =
  settingsSlice.selectors;
