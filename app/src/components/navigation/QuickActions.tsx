import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContracts } from '../../api/contracts';
import type { Contract, PaymentKind } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useStartPayment } from '../../hooks/useStartPayment';
import { useIsOffline } from '../../state/connectionStore';
import { CLAIM_APPEARANCE } from '../claims/claimAppearance';
import { GROUP_APPEARANCES } from '../contracts/contractAppearance';
import { ContractPicker } from '../payments/ContractPicker';
import { Button } from '../shared/Button';
import { ModalOverlay } from '../shared/ModalOverlay';
import { useToast } from '../shared/Toast';
import { ActionButton } from './ActionButton';
import { ActionMenu, type MenuAction } from './ActionMenu';

/** The round button beside the tab bar, or the sidebar's button, with its menu. */
export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWideLayout();
  const openMenu = (): void => setIsOpen(true);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      {isWide ? (
        <Button
          icon="add"
          label={t('common.actionMenu')}
          accessibilityLabel={t('common.openActionMenu')}
          size="small"
          onPress={openMenu}
        />
      ) : (
        <ActionButton icon="add" label={t('common.openActionMenu')} onPress={openMenu} />
      )}
      {isOpen && (
        // The menu and its picker share one modal, because iOS cannot present one while it dismisses another.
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

  function selectKind(kind: 'premium' | 'repayment'): void {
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

  function openScreen(name: 'NewClaim' | 'Irp'): void {
    onClose();
    navigation.navigate(name);
  }

  function openAssetForm(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Assets', params: { action: 'add' } });
  }

  function openScheduleForm(): void {
    onClose();
    navigation.navigate('Schedule', { action: 'add' });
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
    { icon: 'card', tone: 'primary', label: t('payments.title.premium'), onPress: () => selectKind('premium') },
    { ...CLAIM_APPEARANCE, label: t('claims.file'), onPress: () => openScreen('NewClaim') },
    { ...GROUP_APPEARANCES.loan, label: t('payments.title.repayment'), onPress: () => selectKind('repayment') },
    { ...GROUP_APPEARANCES.pension, label: t('irp.open'), onPress: () => openScreen('Irp') },
    { icon: 'add-circle', tone: 'investment', label: t('home.addAsset'), onPress: openAssetForm },
    { icon: 'calendar', tone: 'success', label: t('schedule.add'), onPress: openScheduleForm },
  ];
  return <ActionMenu actions={actions} unavailableReason={getUnavailableReason()} onClose={onClose} />;
}
