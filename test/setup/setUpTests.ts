import { format } from 'node:util';
import { configureGlobal } from 'fast-check';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

configureGlobal({ seed: 2027, numRuns: 200 });

/**
 * The test renderer causes these: it has no native views, and the lists and navigators update from
 * their own timers, outside `act`.
 */
const TEST_RENDERER_MESSAGES = /not wrapped in act|Couldn't find the scrollable node handle id/;

const unexpectedMessages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...parameters: unknown[]) => {
    const message = format(...parameters);
    if (!TEST_RENDERER_MESSAGES.test(message)) unexpectedMessages.push(message);
  };
}

afterEach(() => {
  expect(unexpectedMessages.splice(0)).toEqual([]);
});
