import type { StaffAccount } from '../../api/types';

export interface AccountDialogProps {
  account: StaffAccount;
  onClose: () => void;
}
