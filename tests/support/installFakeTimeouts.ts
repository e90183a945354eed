/** Puts the app's timeouts under the test's control, and leaves HTTP and sockets working. */
export function installFakeTimeouts(): void {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'clearInterval',
      'hrtime',
      'performance',
    ],
  });
}
