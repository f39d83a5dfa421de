import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createPhoneNetworkStatus } from './phoneNetworkStatus';

// Only the native module is replaced, so that NetInfo's own reachability check and callbacks run.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

const listener = jest.fn();
let unsubscribe;

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'wifi',
    isConnected: true,
    ...state,
  });
}

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('The test allows no request.'));
  listener.mockClear();
  unsubscribe = createPhoneNetworkStatus().subscribe(listener);
  await new Promise(setImmediate);
});

test('sends no reachability request', () => {
  expect(fetch).not.toHaveBeenCalled();
});

test('reports neither the initial state nor a repeat of it', () => {
  emitNativeState({ details: { strength: 40 } });

  expect(listener).not.toHaveBeenCalled();
});

test('reports the loss and the return of the link', () => {
  emitNativeState({ type: 'none', isConnected: false });
  emitNativeState({});

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports once that Android has validated the link after a captive portal', () => {
  emitNativeState({ isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitNativeState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
