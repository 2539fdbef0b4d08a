import type { Translation } from '../en';
import { accounts, auditLog } from './admin';
import { auth, setup } from './auth';
import { claims } from './claims';
import { common, navigation, settings } from './common';
import { culture } from './culture';
import { errors } from './errors';
import { irp } from './irp';
import { operations } from './operations';
import { documents, queue, review, shortcuts } from './review';

export const ko: Translation = {
  accounts,
  auditLog,
  auth,
  claims,
  common,
  culture,
  documents,
  errors,
  irp,
  navigation,
  operations,
  queue,
  review,
  settings,
  setup,
  shortcuts,
};
