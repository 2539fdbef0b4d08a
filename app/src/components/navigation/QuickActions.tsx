import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContracts } from '../../api/contracts';
import type { Contract, PaymentKind } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStartPayment } from '../../hooks/useStartPayment';
import { useIsOffline } from '../../state/connectionStore';
import { ContractPicker } from '../payments/ContractPicker';
import type { IconAppearance } from '../shared/IconTile';
import { ModalOverlay } from '../shared/ModalOverlay';
import { useToast } from '../shared/Toast';
import { ActionButton } from './ActionButton';
import { ActionMenu, type MenuAction } from './ActionMenu';

const PAYMENT_ACTIONS: (IconAppearance & { kind: PaymentKind })[] = [
  { kind: 'premium', icon: 'card', tone: 'primary' },
  { kind: 'repayment', icon: 'cash', tone: 'warning' },
  { kind: 'contribution', icon: 'leaf', tone: 'pension' },
  { kind: 'buy', icon: 'trending-up', tone: 'investment' },
  { kind: 'redeem', icon: 'arrow-down-circle', tone: 'investment' },
];

/** The round button beside the tab bar, with its menu. */
export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <ActionButton icon="add" label={t('common.openActionMenu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        // The menu and the contract picker share one modal, because iOS cannot present one while it dismisses another.
        <ModalOverlay label={t('common.actionMenu')} position="flex-end" onClose={closeMenu}>
          <QuickActionSteps onClose={closeMenu} />
        </ModalOverlay>
      )}
    </>
  );
}

function QuickActionSteps({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const startPayment = useStartPayment();
  const isOffline = useIsOffline();
  const { data, error } = useContracts();
  const [choice, setChoice] = useState<{ kind: PaymentKind; contracts: Contract[] } | null>(null);

  function openPayment(contract: Contract, kind: PaymentKind): void {
    onClose();
    startPayment(contract, kind);
  }

  function selectKind(kind: PaymentKind): void {
    const contracts = data?.items.filter(({ availableKinds }) => availableKinds.includes(kind)) ?? [];
    if (contracts.length > 1) {
      setChoice({ kind, contracts });
    } else if (contracts[0]) {
      openPayment(contracts[0], kind);
    } else {
      onClose();
      showToast(t(`payments.noEligibleContract.${kind}`));
    }
  }

  function addAccount(): void {
    onClose();
    navigation.navigate('AddAccount');
  }

  function getUnavailableReason(): string | undefined {
    if (isOffline) {
      return t('common.offline.unreachable');
    }
    if (data) {
      return undefined;
    }
    return error ? getErrorMessage(error) : t('common.loading');
  }

  if (choice) {
    return <ContractPicker {...choice} onSelect={(contract) => openPayment(contract, choice.kind)} onClose={onClose} />;
  }
  const actions: MenuAction[] = [
    ...PAYMENT_ACTIONS.map(({ kind, ...appearance }) => ({
      ...appearance,
      label: t(`payments.title.${kind}`),
      onPress: () => selectKind(kind),
    })),
    { icon: 'wallet', tone: 'success', label: t('paymentAccounts.add'), onPress: addAccount },
  ];
  return <ActionMenu actions={actions} unavailableReason={getUnavailableReason()} onClose={onClose} />;
}
