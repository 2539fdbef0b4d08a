import type { NotificationKind } from '../../api/types';
import type { IconAppearance } from '../shared/IconTile';

interface KindPresentation extends IconAppearance {
  routeName:
    | 'Claim'
    | 'Transaction'
    | 'Irp'
    | 'Devices'
    | 'Certificates'
    | 'LoginHistory'
    | 'Security'
    | 'DataDeletion'
    | 'AccountFreeze';
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindPresentation> = {
  claim_more_info: { icon: 'document-attach', tone: 'warning', routeName: 'Claim' },
  claim_approved: { icon: 'medkit', tone: 'success', routeName: 'Claim' },
  claim_rejected: { icon: 'medkit', tone: 'error', routeName: 'Claim' },
  claim_paid: { icon: 'cash', tone: 'success', routeName: 'Claim' },
  claim_payout_refused: { icon: 'cash', tone: 'warning', routeName: 'Claim' },
  irp_approved: { icon: 'leaf', tone: 'pension', routeName: 'Irp' },
  irp_rejected: { icon: 'leaf', tone: 'error', routeName: 'Irp' },
  transaction_done: { icon: 'card', tone: 'success', routeName: 'Transaction' },
  transaction_failed: { icon: 'card', tone: 'error', routeName: 'Transaction' },
  device_added: { icon: 'phone-portrait', tone: 'warning', routeName: 'Devices' },
  device_removed: { icon: 'phone-portrait', tone: 'primary', routeName: 'Devices' },
  pin_changed: { icon: 'keypad', tone: 'primary', routeName: 'Security' },
  pin_reset: { icon: 'keypad', tone: 'primary', routeName: 'Security' },
  pin_locked: { icon: 'lock-closed', tone: 'error', routeName: 'LoginHistory' },
  biometrics_enabled: { icon: 'finger-print', tone: 'primary', routeName: 'Security' },
  certificate_registered: { icon: 'ribbon', tone: 'primary', routeName: 'Certificates' },
  certificate_removed: { icon: 'ribbon', tone: 'primary', routeName: 'Certificates' },
  security_device_registered: { icon: 'shield-checkmark', tone: 'primary', routeName: 'Security' },
  security_device_suspended: { icon: 'shield', tone: 'error', routeName: 'Security' },
  account_frozen: { icon: 'lock-closed', tone: 'warning', routeName: 'AccountFreeze' },
  account_freeze_lifted: { icon: 'lock-open', tone: 'primary', routeName: 'AccountFreeze' },
  data_deleted: { icon: 'trash', tone: 'neutral', routeName: 'DataDeletion' },
  account_closed: { icon: 'person-remove', tone: 'neutral', routeName: 'DataDeletion' },
};
