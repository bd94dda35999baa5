const LOUDNESS = ['OFF', 'SILENT', 'SAFE', 'ALERT'];
const CHANNELS = { ALERT: 'alerts', SAFE: 'normal', SILENT: 'silent' };

/** What two phones should hear, worked out with lists and without the server's code. */
export class OffModel {
  mode = 'ALERT';
  earlierMode = 'ALERT';
  resumeAt = null;
  /** The mode in which each event should be recorded. */
  stamps = [];
  phones = [0, 1].map(() => ({
    isConnected: true,
    acknowledges: true,
    owed: [],
    heard: [],
  }));

  setMode(mode, resumeAt) {
    if (mode === 'OFF') {
      this.phones.forEach(phone => (phone.owed = []));
    } else {
      this.earlierMode = mode;
    }
    Object.assign(this, { mode, resumeAt });
  }

  reach(time) {
    if (this.resumeAt !== null && time >= this.resumeAt) {
      this.setMode(this.earlierMode, null);
    }
  }

  record() {
    const seq = this.stamps.push(this.mode);
    for (const phone of this.phones) {
      if (this.mode !== 'OFF') {
        phone.owed.push(seq);
      }
      if (phone.isConnected) {
        this.deliver(phone, seq);
      }
    }
  }

  connect(index, acknowledges) {
    const phone = Object.assign(this.phones[index], {
      isConnected: true,
      acknowledges,
    });
    phone.owed.forEach(seq => this.deliver(phone, seq));
  }

  deliver(phone, seq) {
    const ranks = [this.stamps[seq - 1], this.mode].map(mode =>
      LOUDNESS.indexOf(mode),
    );
    phone.heard.push([seq, CHANNELS[LOUDNESS[Math.min(...ranks)]] ?? null]);
    if (phone.acknowledges) {
      phone.owed = phone.owed.filter(owed => owed > seq);
    }
  }
}
