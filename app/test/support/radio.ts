import axios, { AxiosError } from 'axios';
import WebSocket from 'ws';

// The phone's own traffic, which airplane mode cuts. A test's `fetch` goes round it.

let isOff = false;
const sockets = new Set<WebSocket>();

const sendRequest = axios.getAdapter('fetch');
axios.defaults.adapter = config =>
  isOff
    ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
    : sendRequest(config);

class PhoneSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    // Unlike a phone's socket, this one throws an error that nobody listens for.
    this.on('error', () => {});
    this.on('close', () => sockets.delete(this));
    sockets.add(this);
    if (isOff) {
      this.terminate();
    }
  }
}
Object.assign(globalThis, { WebSocket: PhoneSocket });

export function setAirplaneMode(isOn: boolean) {
  isOff = isOn;
  if (isOn) {
    sockets.forEach(socket => socket.terminate());
  }
}
