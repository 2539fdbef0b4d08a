import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from '../navigation/routes';

type ExitPaymentFlow = <Name extends 'Transaction' | 'ContractDetail'>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Returns the function that replaces the payment's screens with another, so that back cannot repeat the payment. */
export function useExitPaymentFlow(): ExitPaymentFlow {
  const navigation = useNavigation();
  return (name, params) => {
    const removedRouteNames: string[] = ['PaymentAmount', 'PaymentConfirm', name];
    navigation.dispatch((state) => {
      const remainingRoutes = state.routes.filter((route) => !removedRouteNames.includes(route.name));
      return CommonActions.reset({
        ...state,
        routes: [...remainingRoutes, { name, params }],
        index: remainingRoutes.length,
      });
    });
  };
}
