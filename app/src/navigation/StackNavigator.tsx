import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGuard } from '../components/auth/MemberGuard';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { ResetPinScreen } from '../screens/auth/ResetPinScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TermsScreen } from '../screens/auth/TermsScreen';
import { ContractDetailScreen } from '../screens/contracts/ContractDetailScreen';
import { NotFoundScreen } from '../screens/home/NotFoundScreen';
import { AddAccountScreen } from '../screens/payment-accounts/AddAccountScreen';
import { PaymentAccountsScreen } from '../screens/payment-accounts/PaymentAccountsScreen';
import { PaymentAmountScreen } from '../screens/payments/PaymentAmountScreen';
import { PaymentConfirmScreen } from '../screens/payments/PaymentConfirmScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TransactionScreen } from '../screens/transactions/TransactionScreen';
import { useAuthState } from '../state/authStore';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A screen's `title` option is its browser tab title; screens draw their own headers. */
export function StackNavigator(): ReactNode {
  const { t } = useTranslation();
  const { userId, signInCount } = useAuthState();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
      <Stack.Screen name="Terms" component={TermsScreen} options={{ title: t('settings.sections.terms') }} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />

      {/* A new key removes these screens, which returns the member to where the sign-in began. */}
      <Stack.Group navigationKey={`sign-in-${signInCount}`}>
        {userId === null && <Stack.Screen name="Join" component={JoinScreen} options={{ title: t('auth.join') }} />}
        {userId === null && (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('auth.signIn') }} />
        )}
        <Stack.Screen name="ResetPin" component={ResetPinScreen} options={{ title: t('auth.resetPin') }} />
      </Stack.Group>

      <Stack.Group screenLayout={({ children }) => <MemberGuard>{children}</MemberGuard>}>
        <Stack.Screen
          name="ContractDetail"
          component={ContractDetailScreen}
          options={{ title: t('contracts.detailTitle') }}
        />
        <Stack.Screen
          name="PaymentAmount"
          component={PaymentAmountScreen}
          options={{ title: t('payments.amount.label') }}
        />
        <Stack.Screen
          name="PaymentConfirm"
          component={PaymentConfirmScreen}
          options={{ title: t('payments.confirm.title') }}
        />
        <Stack.Screen
          name="Transaction"
          component={TransactionScreen}
          options={{ title: t('payments.result.title') }}
        />
        <Stack.Screen
          name="PaymentAccounts"
          component={PaymentAccountsScreen}
          options={{ title: t('paymentAccounts.title') }}
        />
        <Stack.Screen name="AddAccount" component={AddAccountScreen} options={{ title: t('paymentAccounts.add') }} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
