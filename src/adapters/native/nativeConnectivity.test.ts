import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeConnectivity } from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);
}

it('disables reachability polling', () => {
  createNativeConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const connectivity = createNativeConnectivity();

  emitState(isConnected);

  expect(connectivity.isOnline()).toBe(expected);
});

it('calls a listener only when the state changes', () => {
  const listener = jest.fn();
  createNativeConnectivity().onChange(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not call a removed listener', () => {
  const listener = jest.fn();
  const removeListener = createNativeConnectivity().onChange(listener);

  removeListener();
  emitState(false);

  expect(listener).not.toHaveBeenCalled();
});
