import { selectEmptyReason } from '../../src/store/selectors/emptyReasonSelector';
import { selectNearest } from '../../src/store/selectors/spotSelectors';
import {
  selectOfflineDataTimestamp,
  selectRequiredTileKeys,
} from '../../src/store/selectors/tileSelectors';
import { selectToast } from '../../src/store/slices/toastSlice';
import { createStore } from '../../src/store/store';
import { startApp } from '../../src/store/thunks/appThunks';

/** Settles every promise that does not wait for the fake clock. */
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export const createPendingPromise = () => new Promise(() => {});

/** Once `isRunning` returns false, no call reaches `service` and no earlier call settles. */
function bindToProcess(service, isRunning) {
  const waitIfKilled = () => (isRunning() ? null : createPendingPromise());
  return Object.fromEntries(
    Object.keys(service).map(name => [
      name,
      (...args) =>
        waitIfKilled() ?? service[name](...args).finally(waitIfKilled),
    ]),
  );
}

/** Launches the app's store on a test device, without rendering. `killApp` ends it as the system would. */
export async function startStore(device) {
  let isRunning = true;
  const store = createStore({
    ...device.services,
    api: bindToProcess(device.services.api, () => isRunning),
    storage: bindToProcess(device.services.storage, () => isRunning),
  });
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const toasts = new Set();
  store.subscribe(() => toasts.add(select(selectToast)));
  const stopApp = store.dispatch(startApp());
  await flushPromises();

  return {
    select,
    /** Does not wait for a thunk's result, which can depend on the fake clock. */
    async dispatch(action) {
      store.dispatch(action);
      await flushPromises();
    },
    async setConnected(isConnected) {
      device.setConnected(isConnected);
      await flushPromises();
    },
    async setForeground(isForeground) {
      device.setForeground(isForeground);
      await flushPromises();
    },
    killApp() {
      isRunning = false;
      stopApp();
    },
    restartApp() {
      this.killApp();
      return startStore(device);
    },
    getToastNames: () => [...toasts].filter(Boolean).map(({ name }) => name),
    getCardSpotId: () => select(selectNearest)?.selected.spot.id ?? null,
    getEmptyReason: () => select(selectEmptyReason),
    getOfflineTimestamp: () =>
      select(selectOfflineDataTimestamp, select(selectRequiredTileKeys)),
  };
}
