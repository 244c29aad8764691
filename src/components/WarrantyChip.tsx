import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { WARRANTY_STATUS_LABELS, type WarrantyStatus } from '../domain/warranty';
import type { Tone } from '../theme/colors';
import type { IconSource } from './Icon';
import { StatusChip } from './StatusChip';

export const WARRANTY_STATUS_STYLES: Record<WarrantyStatus, { tone: Tone; icon: IconSource }> = {
  active: { tone: 'success', icon: ShieldCheck },
  expiringSoon: { tone: 'warning', icon: ShieldAlert },
  expired: { tone: 'danger', icon: ShieldX },
  none: { tone: 'neutral', icon: ShieldOff },
};

export function WarrantyChip({ status }: { status: WarrantyStatus }) {
  return <StatusChip label={WARRANTY_STATUS_LABELS[status]} {...WARRANTY_STATUS_STYLES[status]} />;
}
