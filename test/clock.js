const TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Freezes `Date` at `localTime` in each test of the enclosing block. Timers stay real. */
export function freezeDate(localTime) {
  beforeEach(() => jest.useFakeTimers({ now: new Date(localTime), doNotFake: TIMER_APIS }));
  afterEach(() => jest.useRealTimers());
}
