import type { ParseKeys } from 'i18next';
import type { RootStackParamList, TabParamList } from './routes';

/** The browser tab's title on each route. Screens draw their own headers. */
export const PAGE_TITLE_KEYS = {
  Settings: 'settings.title',
  Terms: 'settings.sections.terms',
  Join: 'auth.join',
  SignIn: 'auth.signIn',
  ResetPin: 'auth.resetPin',
  ContractDetail: 'contracts.detailTitle',
  PaymentAmount: 'payments.amount.label',
  PaymentConfirm: 'payments.confirm.title',
  Transaction: 'payments.result.title',
  PaymentAccounts: 'paymentAccounts.title',
  AddAccount: 'paymentAccounts.add',
  Security: 'security.title',
  Devices: 'security.devices.title',
  LoginHistory: 'security.history.title',
  EnableBiometrics: 'signIn.methods.biometric',
  Certificates: 'certificates.title',
  ImportCertificate: 'certificates.import.title',
  TransferCertificate: 'certificates.transfer.send',
  SecurityDevice: 'security.title',
  RegisterSecurityDevice: 'security.title',
  ChangePin: 'signIn.methods.pin',
  Permissions: 'permissions.title',
  Home: 'common.tabs.Home',
  Contracts: 'contracts.title',
  NotFound: 'common.notFound.title',
  Tabs: 'common.tabs.Home',
} satisfies Record<keyof RootStackParamList | keyof TabParamList, ParseKeys>;
