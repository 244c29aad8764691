import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/Screen';
import type { Contractor } from '../../../domain/contractor';
import type { RecordDetail } from '../../../domain/record';
import { useShareClaim } from '../../../hooks/useSharing';
import { useIsStackedLayout } from '../../../theme/layout';
import { CallButton } from '../CallButton';

interface RecordFooterProps {
  record: RecordDetail;
  contractor: Contractor | null;
  isWarrantyFirst: boolean;
}

export function RecordFooter({ record, contractor, isWarrantyFirst }: RecordFooterProps) {
  const { mutate: shareClaim } = useShareClaim();
  const size = useIsStackedLayout() ? 'small' : 'large';
  if (!isWarrantyFirst)
    return (
      <ScreenFooter>
        <CallButton contractor={contractor} />
      </ScreenFooter>
    );
  return (
    <ScreenFooter className="flex-row">
      <CallButton contractor={contractor} isCompact variant="secondary" size={size} />
      <Button
        label="Share for a claim"
        icon={Share}
        size={size}
        onPress={() => shareClaim(record)}
        className="flex-1"
      />
    </ScreenFooter>
  );
}
