import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../config/constants';
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
} from '../slices/deviceSlice';

/** Ticks on the minute, in the foreground only. */
export const clockListener = {
  matcher: isAnyOf(appForegrounded, appBackgrounded),
  async effect(
    _action,
    { cancelActiveListeners, delay, dispatch, getState, extra: { clock } },
  ) {
    cancelActiveListeners();
    while (getState().device.isForeground) {
      await delay(MINUTE_MS - (clock.getNowMs() % MINUTE_MS));
      dispatch(clockTicked(clock.getNowMs()));
    }
  },
};
