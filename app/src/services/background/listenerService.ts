import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** AlertListenerModule.kt. */
interface ListenerModule {
  /** Starts the foreground service, or changes its notification. */
  start(title: string, text: string): void;
  stop(): void;
  /** Moves the next tick, which comes even while the phone sleeps. */
  tickIn(ms: number): void;
  /** Keeps the processor running for a few seconds. */
  stayAwake(): void;
}

export const LISTENER_TASK = 'AlertListener';
export const LISTENER_TICK = 'AlertListenerTick';

/** Only Android lets an app go on listening once it is closed. */
export const listenerService = (): ListenerModule | null =>
  Platform.OS === 'android' ? NativeModules.AlertListener : null;

export function watchListenerTicks(onTick: () => void) {
  const subscription = DeviceEventEmitter.addListener(LISTENER_TICK, onTick);
  return () => subscription.remove();
}
