import { crypto } from './crypto';
import { deviceInfo } from './deviceInfo';
import { haptics } from './haptics';
import { network } from './network';
import { plainStorage } from './plainStorage';
import { secureStorage } from './secureStorage';

/** The real device capabilities. Only entry points import this value; other code uses `useRuntime().services`. */
export const deviceServices = { crypto, deviceInfo, haptics, network, plainStorage, secureStorage };

export type DeviceServices = typeof deviceServices;
