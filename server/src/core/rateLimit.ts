import { MINUTE_MS } from '@sensor-alert/contract';
import { Refusal } from './refusal';

/** Allows each key a number of uses in the minute that starts with its first. */
export class RateLimit {
  private readonly windows = new Map<
    string,
    { endsAt: number; uses: number }
  >();

  constructor(
    private readonly perMinute: number,
    private readonly what: string,
  ) {}

  /** Returns a refusal past the limit. */
  spend(key: string, now: number) {
    let window = this.windows.get(key);
    if (!window || window.endsAt <= now) {
      window = { endsAt: now + MINUTE_MS, uses: 0 };
      this.windows.set(key, window);
    }
    if (++window.uses > this.perMinute) {
      return new Refusal(
        'RATE_LIMITED',
        `Too many ${this.what}: the limit is ${this.perMinute} a minute`,
        { retryAfterMs: window.endsAt - now },
      );
    }
  }

  forget(key: string) {
    this.windows.delete(key);
  }

  forgetEnded(now: number) {
    for (const [key, { endsAt }] of this.windows) {
      if (endsAt <= now) {
        this.windows.delete(key);
      }
    }
  }
}
