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

/** With Metro's inline requires, `getComponent` defers a screen's code until the screen is opened. */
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
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
      <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
      <Stack.Screen name="CultureDetail" getComponent={() => CultureDetailScreen} />
      <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      {isAccountClosed && <Stack.Screen name="AccountClosed" getComponent={() => AccountClosedScreen} />}

      {/* A new key removes these screens, which returns the member to where the sign-in began. */}
      <Stack.Group navigationKey={`sign-in-${signInCount}`}>
        {userId === null && <Stack.Screen name="Join" getComponent={() => JoinScreen} />}
        {userId === null && <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />}
        <Stack.Screen name="ResetPin" getComponent={() => ResetPinScreen} />
      </Stack.Group>

      <Stack.Group screenLayout={({ children }) => <MemberGuard>{children}</MemberGuard>}>
        <Stack.Screen name="ContractDetail" getComponent={() => ContractDetailScreen} />
        <Stack.Screen name="Transaction" getComponent={() => TransactionScreen} />
        <Stack.Screen name="PaymentAccounts" getComponent={() => PaymentAccountsScreen} />
        <Stack.Screen name="Coverage" getComponent={() => CoverageScreen} />
        <Stack.Screen name="Claims" getComponent={() => ClaimsScreen} />
        <Stack.Screen name="NewClaim" getComponent={() => NewClaimScreen} />
        <Stack.Screen name="Claim" getComponent={() => ClaimScreen} />
        <Stack.Screen name="EditClaim" getComponent={() => EditClaimScreen} />
        <Stack.Screen name="Irp" getComponent={() => IrpScreen} />
        <Stack.Screen
          name="IrpApplication"
          getComponent={() => IrpApplicationScreen}
          layout={renderAmountEntryLayout}
        />
        <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
        <Stack.Screen name="Connection" getComponent={() => ConnectionScreen} />
        <Stack.Screen name="Schedule" getComponent={() => ScheduleScreen} />
        {/* From iOS 26, a rightward drag anywhere goes back by default, which competes with the sliders. */}
        <Stack.Screen
          name="Retirement"
          getComponent={() => RetirementScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="DataDeletion" getComponent={() => DataDeletionScreen} />
        <Stack.Screen name="Security" getComponent={() => SecurityScreen} />
        <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
        <Stack.Screen name="LoginHistory" getComponent={() => LoginHistoryScreen} />
        <Stack.Screen name="Certificates" getComponent={() => CertificatesScreen} />
        <Stack.Screen name="SecurityDevice" getComponent={() => SecurityDeviceScreen} />
        <Stack.Screen name="AccountFreeze" getComponent={() => AccountFreezeScreen} />
        {/* A PIN reset that starts here puts the lift on hold. */}
        <Stack.Screen
          name="LiftFreeze"
          getComponent={() => LiftFreezeScreen}
          navigationKey={`sign-in-${signInCount}`}
        />
      </Stack.Group>

      <Stack.Group
        screenLayout={({ children }) => (
          <MemberGuard>
            <FreezeGuard>{children}</FreezeGuard>
          </MemberGuard>
        )}
      >
        <Stack.Screen name="PaymentAmount" getComponent={() => PaymentAmountScreen} layout={renderPaymentLayout} />
        <Stack.Screen name="PaymentConfirm" getComponent={() => PaymentConfirmScreen} layout={renderPaymentLayout} />
        <Stack.Screen name="AddAccount" getComponent={() => AddAccountScreen} />
        <Stack.Screen name="LinkInstitutions" getComponent={() => LinkInstitutionsScreen} />
        <Stack.Screen name="EnableBiometrics" getComponent={() => EnableBiometricsScreen} />
        <Stack.Screen name="ImportCertificate" getComponent={() => ImportCertificateScreen} />
        <Stack.Screen name="TransferCertificate" getComponent={() => TransferCertificateScreen} />
        <Stack.Screen name="RegisterSecurityDevice" getComponent={() => RegisterSecurityDeviceScreen} />
        {/* A PIN reset that starts here makes the change needless. */}
        <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} navigationKey={`sign-in-${signInCount}`} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
