// Real timers would let one test's deferred history or safety-copy write run during the next test.
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
});
