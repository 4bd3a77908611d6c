import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { clockListener } from './listeners/clockListener';
import { downloadListener } from './listeners/downloadListener';
import { locationListeners } from './listeners/locationListeners';
import { reportQueueListener } from './listeners/reportQueueListener';
import { tileListener } from './listeners/tileListener';
import { userDataListeners } from './listeners/userDataListeners';
import { areaSlice } from './slices/areaSlice';
import { deviceSlice } from './slices/deviceSlice';
import { downloadSlice } from './slices/downloadSlice';
import { favouritesSlice } from './slices/favouritesSlice';
import { filtersSlice } from './slices/filtersSlice';
import { locationSlice } from './slices/locationSlice';
import { persistenceSlice } from './slices/persistenceSlice';
import { reportsSlice } from './slices/reportsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { tilesSlice } from './slices/tilesSlice';
import { toastSlice } from './slices/toastSlice';

const reducer = combineSlices(
  areaSlice,
  deviceSlice,
  downloadSlice,
  favouritesSlice,
  filtersSlice,
  locationSlice,
  persistenceSlice,
  reportsSlice,
  settingsSlice,
  tilesSlice,
  toastSlice,
);

const listeners = [
  clockListener,
  downloadListener,
  ...locationListeners,
  reportQueueListener,
  tileListener,
  ...userDataListeners,
];

/** Thunks and listeners receive `services` as their extra argument. */
export function createStore(services) {
  const { middleware: listenerMiddleware, startListening } =
    createListenerMiddleware({ extra: services });
  listeners.forEach(listener => startListening(listener));

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse thousands of spots on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware),
  });
}
