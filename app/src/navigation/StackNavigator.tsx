import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FreezeGuard } from '../components/account-freeze/FreezeGuard';
import { MemberGuard } from '../components/auth/MemberGuard';
import { BookmarkProvider } from '../components/culture/BookmarkProvider';
import { VisibleAmounts } from '../components/shared/VisibleAmounts';
import { AccountFreezeScreen } from '../screens/account-freeze/AccountFreezeScreen';
import { LiftFreezeScreen } from '../screens/account-freeze/LiftFreezeScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { ResetPinScreen } from '../screens/auth/ResetPinScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TermsScreen } from '../screens/auth/TermsScreen';
import { CertificatesScreen } from '../screens/certificates/CertificatesScreen';
import { ImportCertificateScreen } from '../screens/certificates/ImportCertificateScreen';
import { TransferCertificateScreen } from '../screens/certificates/TransferCertificateScreen';
import { ClaimScreen } from '../screens/claims/ClaimScreen';
import { ClaimsScreen } from '../screens/claims/ClaimsScreen';
import { EditClaimScreen } from '../screens/claims/EditClaimScreen';
import { NewClaimScreen } from '../screens/claims/NewClaimScreen';
import { ConnectionScreen } from '../screens/connections/ConnectionScreen';
import { LinkInstitutionsScreen } from '../screens/connections/LinkInstitutionsScreen';
import { ContractDetailScreen } from '../screens/contracts/ContractDetailScreen';
import { ChangePinScreen } from '../screens/credentials/ChangePinScreen';
import { EnableBiometricsScreen } from '../screens/credentials/EnableBiometricsScreen';
import { CoverageScreen } from '../screens/coverage/CoverageScreen';
import { CultureDetailScreen } from '../screens/culture/CultureDetailScreen';
import { AccountClosedScreen } from '../screens/deletion-requests/AccountClosedScreen';
import { DataDeletionScreen } from '../screens/deletion-requests/DataDeletionScreen';
import { NotFoundScreen } from '../screens/home/NotFoundScreen';
import { IrpApplicationScreen } from '../screens/irp/IrpApplicationScreen';
import { IrpScreen } from '../screens/irp/IrpScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { AddAccountScreen } from '../screens/payment-accounts/AddAccountScreen';
import { PaymentAccountsScreen } from '../screens/payment-accounts/PaymentAccountsScreen';
import { PaymentAmountScreen } from '../screens/payments/PaymentAmountScreen';
import { PaymentConfirmScreen } from '../screens/payments/PaymentConfirmScreen';
import { RetirementScreen } from '../screens/retirement/RetirementScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { RegisterSecurityDeviceScreen } from '../screens/security-devices/RegisterSecurityDeviceScreen';
import { SecurityDeviceScreen } from '../screens/security-devices/SecurityDeviceScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { LoginHistoryScreen } from '../screens/settings/LoginHistoryScreen';
import { PermissionsScreen } from '../screens/settings/PermissionsScreen';
import { SecurityScreen } from '../screens/settings/SecurityScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TransactionScreen } from '../screens/transactions/TransactionScreen';
import { useAuthState } from '../state/authStore';
import { PAGE_TITLE_KEYS } from './pageTitles';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const SIGN_IN_ROUTES = ['Join', 'SignIn', 'ResetPin'];

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A screen's `layout` replaces the `screenLayout` of its group, so this repeats the guard. */
function renderAmountEntryLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <MemberGuard>
      <VisibleAmounts>{children}</VisibleAmounts>
    </MemberGuard>
  );
}

function renderPaymentLayout({ children }: { children: ReactElement }): ReactElement {
  return renderAmountEntryLayout({ children: <FreezeGuard>{children}</FreezeGuard> });
}

export function StackNavigator(): ReactNode {
  const { t } = useTranslation();
  const { userId, signInCount, isAccountClosed } = useAuthState();
  return (
    <Stack.Navigator
      layout={({ state, children }) => (
        <BookmarkProvider isSigningIn={state.routes.some(({ name }) => SIGN_IN_ROUTES.includes(name))}>
          {children}
        </BookmarkProvider>
      )}
      screenOptions={({ route }) => ({ headerShown: false, title: t(PAGE_TITLE_KEYS[route.name]) })}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="CultureDetail" component={CultureDetailScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
      {isAccountClosed && <Stack.Screen name="AccountClosed" component={AccountClosedScreen} />}

      {/* A new key removes these screens, which returns the member to where the sign-in began. */}
      <Stack.Group navigationKey={`sign-in-${signInCount}`}>
        {userId === null && <Stack.Screen name="Join" component={JoinScreen} />}
        {userId === null && <Stack.Screen name="SignIn" component={SignInScreen} />}
        <Stack.Screen name="ResetPin" component={ResetPinScreen} />
      </Stack.Group>

      <Stack.Group screenLayout={({ children }) => <MemberGuard>{children}</MemberGuard>}>
        <Stack.Screen name="ContractDetail" component={ContractDetailScreen} />
        <Stack.Screen name="Transaction" component={TransactionScreen} />
        <Stack.Screen name="PaymentAccounts" component={PaymentAccountsScreen} />
        <Stack.Screen name="Coverage" component={CoverageScreen} />
        <Stack.Screen name="Claims" component={ClaimsScreen} />
        <Stack.Screen name="NewClaim" component={NewClaimScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="EditClaim" component={EditClaimScreen} />
        <Stack.Screen name="Irp" component={IrpScreen} />
        <Stack.Screen name="IrpApplication" component={IrpApplicationScreen} layout={renderAmountEntryLayout} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Connection" component={ConnectionScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="Retirement" component={RetirementScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        <Stack.Screen name="Security" component={SecurityScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="LoginHistory" component={LoginHistoryScreen} />
        <Stack.Screen name="Certificates" component={CertificatesScreen} />
        <Stack.Screen name="SecurityDevice" component={SecurityDeviceScreen} />
        <Stack.Screen name="AccountFreeze" component={AccountFreezeScreen} />
        {/* A PIN reset that starts here puts the lift on hold. */}
        <Stack.Screen name="LiftFreeze" component={LiftFreezeScreen} navigationKey={`sign-in-${signInCount}`} />
      </Stack.Group>

      <Stack.Group
        screenLayout={({ children }) => (
          <MemberGuard>
            <FreezeGuard>{children}</FreezeGuard>
          </MemberGuard>
        )}
      >
        <Stack.Screen name="PaymentAmount" component={PaymentAmountScreen} layout={renderPaymentLayout} />
        <Stack.Screen name="PaymentConfirm" component={PaymentConfirmScreen} layout={renderPaymentLayout} />
        <Stack.Screen name="AddAccount" component={AddAccountScreen} />
        <Stack.Screen name="LinkInstitutions" component={LinkInstitutionsScreen} />
        <Stack.Screen name="EnableBiometrics" component={EnableBiometricsScreen} />
        <Stack.Screen name="ImportCertificate" component={ImportCertificateScreen} />
        <Stack.Screen name="TransferCertificate" component={TransferCertificateScreen} />
        <Stack.Screen name="RegisterSecurityDevice" component={RegisterSecurityDeviceScreen} />
        {/* A PIN reset that starts here makes the change needless. */}
        <Stack.Screen name="ChangePin" component={ChangePinScreen} navigationKey={`sign-in-${signInCount}`} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
