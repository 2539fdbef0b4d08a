import type { Translation } from '../en';
import { accountFreeze } from './accountFreeze';
import { actionItems } from './actionItems';
import { assets } from './assets';
import { auth } from './auth';
import { biometrics } from './biometrics';
import { certificates } from './certificates';
import { claims } from './claims';
import { common } from './common';
import { connections } from './connections';
import { contracts } from './contracts';
import { coverage } from './coverage';
import { culture } from './culture';
import { dailyLiterature } from './dailyLiterature';
import { deletion } from './deletion';
import { documents } from './documents';
import { dueReminders } from './dueReminders';
import { errors } from './errors';
import { home } from './home';
import { irp } from './irp';
import { launch } from './launch';
import { notifications } from './notifications';
import { paymentAccounts } from './paymentAccounts';
import { payments } from './payments';
import { permissions } from './permissions';
import { retirement } from './retirement';
import { schedule } from './schedule';
import { security } from './security';
import { securityDevices } from './securityDevices';
import { settings } from './settings';
import { signIn } from './signIn';
import { taxCredit } from './taxCredit';
import { terms } from './terms';

export const ko: Translation = {
  accountFreeze,
  actionItems,
  assets,
  auth,
  biometrics,
  certificates,
  claims,
  common,
  connections,
  contracts,
  coverage,
  culture,
  dailyLiterature,
  deletion,
  documents,
  dueReminders,
  errors,
  home,
  irp,
  launch,
  notifications,
  paymentAccounts,
  payments,
  permissions,
  retirement,
  schedule,
  security,
  securityDevices,
  settings,
  signIn,
  taxCredit,
  terms,
};
