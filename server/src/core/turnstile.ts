import type { Duplex } from 'node:stream';

/** Lets a few callers through per turn of the event loop, so that a crowd holds up no alert. */
export class Turnstile {
  private readonly waiting: (() => void)[] = [];

  constructor(private readonly perTurn: number) {}

  pass() {
    return new Promise<void>(resolve => {
      if (this.waiting.push(resolve) === 1) {
        setImmediate(this.turn);
      }
    });
  }

  /** Has the present listeners of a stream's end wait for their turn. */
  deferEnd(stream: Duplex) {
    const listeners = stream.listeners('end');
    stream.removeAllListeners('end').on('end', async () => {
      await this.pass();
      if (!stream.destroyed) {
        listeners.forEach(listener => listener.call(stream));
      }
    });
  }

  private readonly turn = () => {
    this.waiting.splice(0, this.perTurn).forEach(letThrough => letThrough());
    if (this.waiting.length > 0) {
      setImmediate(this.turn);
    }
  };
}
