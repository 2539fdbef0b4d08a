import { auth } from './auth';
import { common } from './common';
import { contracts } from './contracts';
import { errors } from './errors';
import { home } from './home';
import { paymentAccounts } from './paymentAccounts';
import { payments } from './payments';
import { settings } from './settings';
import { terms } from './terms';

export const en = { auth, common, contracts, errors, home, paymentAccounts, payments, settings, terms };

/** Every other language must have exactly these keys. */
export type Translation = typeof en;
