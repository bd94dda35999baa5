import type { SetOptions } from 'react-native-keychain';

type NetworkListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<NetworkListener>();

export const netInfoDouble = {
  isConnected: true,
  configure() {},
  addEventListener(listener: NetworkListener) {
    listeners.add(listener);
    listener({ isConnected: netInfoDouble.isConnected });
    return () => listeners.delete(listener);
  },
  set(isConnected: boolean) {
    netInfoDouble.isConnected = isConnected;
    listeners.forEach(listener => listener({ isConnected }));
  },
};

const entries = new Map<
  string | undefined,
  { password: string; options: SetOptions }
>();

export const keychainDouble = {
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  entries,
  async setGenericPassword(
    _user: string,
    password: string,
    options: SetOptions,
  ) {
    entries.set(options.service, { password, options });
  },
  async getGenericPassword({ service }: SetOptions) {
    return entries.get(service) ?? false;
  },
};
