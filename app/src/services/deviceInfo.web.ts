import { version } from '../../package.json';

export const pageOrigin: string | null = location.origin;

export const appVersion = (): string => version;

export async function readDeviceName(): Promise<string> {
  const system = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'].find(
    name => navigator.userAgent.includes(name),
  );
  return system ? `Browser on ${system}` : 'Browser';
}
