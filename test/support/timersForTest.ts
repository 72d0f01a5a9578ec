/**
 * Real timers that end with each test. Jest's fake ones won't do: under them a wait counts turns of
 * the event loop, and on a busy machine gives up before real crypto or I/O has answered.
 */
export function timersForTest() {
  const started: NodeJS.Timeout[] = [];
  afterEach(() => started.splice(0).forEach(timer => clearTimeout(timer)));

  // Unreferenced, since a call still in flight at the end can start one more.
  const keep = (timer: NodeJS.Timeout) => {
    started.push(timer);
    return timer.unref();
  };
  return {
    setTimeout: (run: () => void, delayMs: number) => keep(setTimeout(run, delayMs)),
    setInterval: (run: () => void, delayMs: number) => keep(setInterval(run, delayMs)),
    clearTimeout,
    clearInterval,
  };
}
