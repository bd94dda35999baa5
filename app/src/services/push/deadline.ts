export interface Clock {
  now(): number;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, ms: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(callback, ms) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

/** One timer that `check` can also fire, for phones that pause JS timers. */
export function createDeadline(clock: Clock) {
  let pending:
    { setAt: number; ms: number; action(): void; cancel(): void } | undefined;

  function clear() {
    pending?.cancel();
    pending = undefined;
  }

  function fire() {
    const action = pending?.action;
    clear();
    action?.();
  }

  function set(ms: number, action: () => void) {
    clear();
    pending = {
      setAt: clock.now(),
      ms,
      action,
      cancel: clock.setTimer(fire, ms),
    };
  }

  function check() {
    if (!pending) {
      return;
    }
    const elapsed = clock.now() - pending.setAt;
    // A clock that was set back must not put the deadline off.
    if (elapsed >= pending.ms || elapsed < 0) {
      fire();
    } else {
      set(pending.ms - elapsed, pending.action);
    }
  }

  return { set, clear, check };
}
