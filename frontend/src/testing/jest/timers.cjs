const { compiled } = require("./transformer.cjs");

/** Timers at least this long are deadlines, such as the wait for an element. */
const DEADLINE_MS = 1000;

/**
 * Gives a test file timers of its own, and returns what stops those that are left, as closing the
 * app would. A deadline starts again if Jest was compiling meanwhile, so that it can be short
 * although a cold cache holds up a lazy screen for many seconds.
 */
module.exports = function ownTimers(sandbox) {
  const started = [];
  const own = (timer) => (started.push(timer), timer);

  sandbox.setInterval = (...args) => own(setInterval(...args));
  sandbox.setTimeout = (job, delay, ...args) => {
    let seen = compiled.count;
    const timer = setTimeout(() => {
      if (!(delay >= DEADLINE_MS) || seen === compiled.count) return job(...args);
      seen = compiled.count;
      timer.refresh();
    }, delay);
    return own(timer);
  };
  return () => started.forEach((timer) => clearTimeout(timer));
};
