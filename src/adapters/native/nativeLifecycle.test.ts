import { AppState } from 'react-native';
import { nativeLifecycle } from './nativeLifecycle';

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('on the state %s, calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  nativeLifecycle.onForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
