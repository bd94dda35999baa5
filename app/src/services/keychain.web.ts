// A browser has no keychain. Only the server's own origin can read this.
const KEY = 'sensor-alert.sessions';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeSecret(secret: string): Promise<void> {
  localStorage.setItem(KEY, secret);
}
