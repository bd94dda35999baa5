import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './types';

/** Only a browser has an address to keep in step with the screen. */
export const linking: LinkingOptions<StackParams> | undefined = undefined;
