import { getDeviceName, getModel, getVersion } from 'react-native-device-info';

/** The server's address where the app came from it, as in a browser. */
export const pageOrigin: string | null = null;

export const appVersion = (): string => getVersion();

export async function readDeviceName(): Promise<string> {
  const name = await getDeviceName();
  return name && name !== 'unknown' ? name : getModel();
}
