import * as fc from 'fast-check';
import device from '../device';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

// Only the calendar is set: timers and the monotonic clock run as usual.
const REAL = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

beforeEach(() => {
  device.reset();
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12), doNotFake: REAL });
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => device.cleanUp());
