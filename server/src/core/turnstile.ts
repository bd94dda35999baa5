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

  private readonly turn = () => {
    this.waiting.splice(0, this.perTurn).forEach(letThrough => letThrough());
    if (this.waiting.length > 0) {
      setImmediate(this.turn);
    }
  };
}
