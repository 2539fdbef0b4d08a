import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Institution, PaymentKind, SecurityDeviceKind } from '../api/types';
import type { TermsDocument } from '../components/auth/termsDocuments';
import type { ChipFilter } from '../components/culture/FilterChips';
import type { ContractGroup } from '../lib/contracts';
import type { PaymentDraft } from '../lib/paymentDraft';

export type TabParamList = {
  Home: undefined;
  Contracts: { group?: ContractGroup } | undefined;
  Assets: { action: 'add' } | undefined;
  Culture: { filter: ChipFilter } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  Terms: { document: TermsDocument };
  Permissions: undefined;
  NotFound: undefined;
  CultureDetail: { itemId: string };

  Join: undefined;
  SignIn: undefined;
  ResetPin: { reason: 'locked' } | undefined;

  ContractDetail: { contractId: string };
  PaymentAmount: { contractId: string; kind: Exclude<PaymentKind, 'premium'>; initialAmountKrw?: string };
  PaymentConfirm: PaymentDraft;
  Transaction: { transactionId: string; notice?: 'replay' };
  PaymentAccounts: undefined;
  AddAccount: undefined;

  Coverage: undefined;
  Claims: undefined;
  NewClaim: { contractId: string } | undefined;
  Claim: { claimId: string };
  EditClaim: { claimId: string };
  Irp: undefined;
  IrpApplication: undefined;
  Notifications: undefined;

  /** With `institutionCodes`, renews the consent of those institutions. `industry` is the first tab shown. */
  LinkInstitutions: { institutionCodes?: string[]; industry?: Institution['industry'] } | undefined;
  Connection: { connectionId: string };
  Schedule: { action?: 'add'; month?: string } | undefined;
  Retirement: undefined;
  DataDeletion: undefined;
  AccountClosed: undefined;

  Security: undefined;
  AccountFreeze: undefined;
  LiftFreeze: undefined;
  Devices: undefined;
  LoginHistory: undefined;
  EnableBiometrics: { reason: 'joined' } | undefined;
  Certificates: undefined;
  ImportCertificate: undefined;
  TransferCertificate: undefined;
  SecurityDevice: { kind: SecurityDeviceKind };
  RegisterSecurityDevice: { kind: SecurityDeviceKind };
  ChangePin: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
