import { NativeModules } from 'react-native';

// Our own Android module, AlertListenerModule.kt.
NativeModules.AlertListener = {
  start: jest.fn(),
  stop: jest.fn(),
  tickIn: jest.fn(),
  stayAwake: jest.fn(),
};
