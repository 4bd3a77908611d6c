import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** The shared clock. It advances on the minute and on resume. */
    nowMs: 0,
    language: 'en',
    isForeground: false,
    /** Null until the device reports it. */
    isConnected: null,
  },
  reducers: {
    appForegrounded(state, { payload: { nowMs, language } }) {
      state.isForeground = true;
      state.nowMs = nowMs;
      state.language = language;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    clockTicked(state, { payload: nowMs }) {
      state.nowMs = nowMs;
    },
    connectivityChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
  },
  selectors: {
    selectNowMs: state => state.nowMs,
    selectIsDisconnected: state => state.isConnected === false,
  },
});

export const {
  appForegrounded,
  appBackgrounded,
  clockTicked,
  connectivityChanged,
} = deviceSlice.actions;
export const { selectNowMs, selectIsDisconnected } = deviceSlice.selectors;
