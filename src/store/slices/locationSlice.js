import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isInJapan } from '../../domain/japanBoundary';
import { localDataCleared, userDataLoaded } from '../actions';
import { appBackgrounded } from './deviceSlice';

const isGranted = permission =>
  permission === 'precise' || permission === 'approximate';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    /** @type {'unknown' | 'precise' | 'approximate' | 'denied' | 'blocked'} */
    permission: 'unknown',
    /** The last fix, from this launch or an earlier one. */
    position: null,
    /** Null until the first attempt under the current permission. */
    lastAttemptAtMs: null,
    isLocating: false,
    hasLastAttemptFailed: false,
  },
  reducers: {
    permissionChecked(state, { payload: permission }) {
      if (permission !== state.permission) {
        state.permission = permission;
        state.lastAttemptAtMs = null;
        state.hasLastAttemptFailed = false;
      }
      if (!isGranted(permission)) {
        state.position = null;
      }
    },
    locatingStarted(state, { payload: nowMs }) {
      state.isLocating = true;
      state.lastAttemptAtMs = nowMs;
    },
    locatingFailed(state) {
      state.isLocating = false;
      state.hasLastAttemptFailed = true;
    },
    positionReceived(state, { payload: position }) {
      state.isLocating = false;
      state.hasLastAttemptFailed = false;
      // The permission can be revoked while a fix is in progress.
      state.position = isGranted(state.permission) ? position : null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (state, { payload }) => {
        state.position = payload.position;
      })
      .addCase(localDataCleared, state => {
        state.position = null;
      })
      // A position abroad is no fallback: the user may next open the app on arrival in Japan.
      .addMatcher(isAnyOf(userDataLoaded, appBackgrounded), state => {
        if (state.position && !isInJapan(state.position)) {
          state.position = null;
          state.lastAttemptAtMs = null;
        }
      }),
  selectors: {
    selectPosition: state => state.position,
    selectIsLocating: state => state.isLocating,
    selectIsLocationGranted: state => isGranted(state.permission),
  },
});

export const {
  permissionChecked,
  locatingStarted,
  locatingFailed,
  positionReceived,
} = locationSlice.actions;
export const { selectPosition, selectIsLocating, selectIsLocationGranted } =
  locationSlice.selectors;
