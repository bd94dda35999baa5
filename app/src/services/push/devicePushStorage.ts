import AsyncStorage from '@react-native-async-storage/async-storage';
import { oneAtATime } from '../../utils/oneAtATime';
import type { PushStorage } from './PushStorage';

export const devicePushStorage: PushStorage = {
  read: key => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  exclusively: oneAtATime(),
};
