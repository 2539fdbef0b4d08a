import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { TERMS_DOCUMENTS } from '../components/auth/termsDocuments';
import { MEMBER_FILTERS } from '../components/culture/FilterChips';
import { CONTRACT_GROUPS } from '../lib/contracts';
import type { RootStackParamList } from './routes';

const MONTH_PATTERN = /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/;

/** `Required` makes a route without a URL a type error. */
const screens: Required<PathConfigMap<RootStackParamList>> = {
  Tabs: {
    screens: {
      Home: '',
      Contracts: `contracts/:group(${CONTRACT_GROUPS.join('|')})?`,
      Assets: 'asset-hub',
      Culture: {
        path: 'culture',
        parse: { filter: (text) => MEMBER_FILTERS.find((filter) => filter === text) ?? 'all' },
      },
    },
  },
  Settings: 'settings',
  Terms: `terms/:document(${TERMS_DOCUMENTS.join('|')})`,
  Permissions: 'permissions',
  NotFound: '*',
  CultureDetail: 'culture/:itemId',

  Join: 'join',
  SignIn: 'sign-in',
  ResetPin: 'reset-password',

  ContractDetail: 'contract/:contractId',
  PaymentAmount: 'contract/:contractId/:kind(repayment|contribution|buy|redeem)',
  PaymentConfirm: 'contract/:contractId/:kind(premium|repayment|contribution|buy|redeem)/confirm',
  Transaction: 'transactions/:transactionId',
  PaymentAccounts: 'accounts',
  AddAccount: 'accounts/add',

  Coverage: 'coverage',
  Claims: 'claims',
  NewClaim: 'claims/new',
  Claim: 'claims/:claimId',
  EditClaim: 'claims/:claimId/edit',
  Irp: 'irp',
  IrpApplication: 'irp/apply',
  Notifications: 'notifications',

  LinkInstitutions: {
    path: 'connections/new',
    parse: { institutionCodes: (text) => text.split(',') },
    stringify: { institutionCodes: (codes: string[]) => codes.join() },
  },
  Connection: 'connections/:connectionId',
  Schedule: { path: 'schedule', parse: { month: (text) => (MONTH_PATTERN.test(text) ? text : undefined) } },
  Retirement: 'retirement',
  DataDeletion: 'security/deletion',
  AccountClosed: 'account-closed',

  Security: 'security',
  AccountFreeze: 'security/freeze',
  LiftFreeze: 'security/freeze/lift',
  Devices: 'security/devices',
  LoginHistory: 'security/history',
  EnableBiometrics: 'security/biometrics',
  Certificates: 'security/certificates',
  ImportCertificate: 'security/certificates/add',
  TransferCertificate: 'security/certificates/send',
  SecurityDevice: 'security/:kind(digital_otp|security_card)',
  RegisterSecurityDevice: 'security/:kind(digital_otp|security_card)/register',
  ChangePin: 'security/password',
};

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['ondam://'],
  config: { initialRouteName: 'Tabs', screens },
};
