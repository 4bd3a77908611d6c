import {
  appBackgrounded,
  appForegrounded,
  connectivityChanged,
} from '../slices/deviceSlice';
import { loadUserData } from './userDataThunks';

/** Connects the store to the device and returns the function that disconnects it. */
export const startApp =
  () =>
  (dispatch, _getState, { appState, connectivity, clock, locale }) => {
    const setForeground = isForeground =>
      dispatch(
        isForeground
          ? appForegrounded({
              nowMs: clock.getNowMs(),
              language: locale.getDeviceLanguage(),
            })
          : appBackgrounded(),
      );

    setForeground(true);
    const unsubscribeFromAppState = appState.subscribe(setForeground);
    const unsubscribeFromConnectivity = connectivity.subscribe(isConnected =>
      dispatch(connectivityChanged(isConnected)),
    );
    dispatch(loadUserData());

    return () => {
      unsubscribeFromAppState();
      unsubscribeFromConnectivity();
      setForeground(false);
    };
  };
