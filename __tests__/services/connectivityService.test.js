import { DeviceEventEmitter, NativeModules } from 'react-native';
import { mockAppState } from './support/nativeState';

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

// The native module is mocked, so that NetInfo's own reachability probe could run.
let nativeState;
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => nativeState,
};
const {
  createConnectivityService,
} = require('../../src/services/connectivityService');

const emitNativeState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

async function subscribeInState(state) {
  nativeState = state;
  const emitAppState = mockAppState();
  const listener = jest.fn();
  const unsubscribe = createConnectivityService().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { emitAppState, listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
});

test.each([
  [WIFI, true],
  [NO_NETWORK, false],
  [{ type: 'unknown', isConnected: false }, true],
])('reports the current state %j as %s', async (state, expectedValue) => {
  const { listener } = await subscribeInState(state);
  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});

test('reports a reconnection', async () => {
  const { listener } = await subscribeInState(NO_NETWORK);
  emitNativeState(WIFI);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports on resume a reconnection that sent no event', async () => {
  const { emitAppState, listener } = await subscribeInState(NO_NETWORK);
  nativeState = WIFI;
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeInState(NO_NETWORK);
  unsubscribe();
  emitNativeState(WIFI);
  expect(listener).not.toHaveBeenCalledWith(true);
});

test('sends no reachability probe', async () => {
  await subscribeInState(WIFI);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).not.toHaveBeenCalled();
});
