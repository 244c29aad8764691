import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { Typography } from '../../components/Typography';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Contractor } from '../../domain/contractor';
import { getDialString } from '../../domain/phoneNumber';
import { useCopyText } from '../../hooks/useSharing';

interface CallButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  contractor: Contractor | null;
  /** Shows "Call" without the contractor's name. */
  isCompact?: boolean;
}

/** Opens the dialer, or shows the number when no dialer opens. Absent without a phone number. */
export function CallButton({ contractor, isCompact, ...buttonProps }: CallButtonProps) {
  const { dialer } = useDependencies();
  const copyText = useCopyText();
  const [isNumberVisible, setIsNumberVisible] = useState(false);
  if (!contractor?.phone) return null;

  const { name, phone } = contractor;
  const label = `Call ${name ?? phone}`;

  function copyNumber() {
    setIsNumberVisible(false);
    copyText('Number', phone);
  }

  return (
    <>
      <Button
        label={isCompact ? 'Call' : label}
        accessibilityLabel={label}
        icon={Phone}
        onPress={() =>
          void dialer.openDialer(getDialString(phone)).catch(() => setIsNumberVisible(true))
        }
        {...buttonProps}
      />
      {isNumberVisible && (
        <Sheet title="Couldn’t start the call" onClose={() => setIsNumberVisible(false)}>
          <Typography color="text-secondary">
            You can reach {name ?? 'them'} at this number.
          </Typography>
          <Typography variant="title" selectable className="py-2 text-center">
            {phone}
          </Typography>
          <Button label="Copy number" icon={Copy} onPress={copyNumber} />
        </Sheet>
      )}
    </>
  );
}
