import type { Translation } from '../en';
import { auth } from './auth';
import { common } from './common';
import { contracts } from './contracts';
import { errors } from './errors';
import { home } from './home';
import { paymentAccounts } from './paymentAccounts';
import { payments } from './payments';
import { settings } from './settings';
import { terms } from './terms';

export const ko: Translation = { auth, common, contracts, errors, home, paymentAccounts, payments, settings, terms };
