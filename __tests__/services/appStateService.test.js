import { createAppStateService } from '../../src/services/appStateService';
import { mockAppState } from './support/nativeState';

let emitAppState;
let listener;
let unsubscribe;

beforeEach(() => {
  emitAppState = mockAppState();
  listener = jest.fn();
  unsubscribe = createAppStateService().subscribe(listener);
});

test('reports leaving and resuming once each', () => {
  ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing for an iOS system dialog', () => {
  ['inactive', 'active'].forEach(emitAppState);
  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitAppState('background');
  expect(listener).not.toHaveBeenCalled();
});
