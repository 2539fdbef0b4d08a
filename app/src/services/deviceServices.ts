import { biometrics } from './biometrics';
import { certificateFiles } from './certificateFiles';
import { crashReporter } from './crashReporter';
import { crypto } from './crypto';
import { deviceInfo } from './deviceInfo';
import { documentFiles } from './documentFiles';
import { fileUploader } from './fileUploader';
import { haptics } from './haptics';
import { integrity } from './integrity';
import { linkSharing } from './linkSharing';
import { network } from './network';
import { notifications } from './notifications';
import { pdfViewer } from './pdfViewer';
import { permissions } from './permissions';
import { plainStorage } from './plainStorage';
import { screenCapture } from './screenCapture';
import { secureStorage } from './secureStorage';
import { userActivity } from './userActivity';

/** The real device capabilities. Only entry points import this value; other code uses `useRuntime().services`. */
export const deviceServices = {
  biometrics,
  certificateFiles,
  crashReporter,
  crypto,
  deviceInfo,
  documentFiles,
  fileUploader,
  haptics,
  integrity,
  linkSharing,
  network,
  notifications,
  pdfViewer,
  permissions,
  plainStorage,
  screenCapture,
  secureStorage,
  userActivity,
};

export type DeviceServices = typeof deviceServices;
