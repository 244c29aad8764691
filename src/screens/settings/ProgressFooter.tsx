import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useColors } from '../../theme/colors';

interface ProgressFooterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

/** Replaces a screen's primary action while a long operation runs. */
export function ProgressFooter({ label, fraction, onCancel }: ProgressFooterProps) {
  const colors = useColors();
  useAnnouncement(label);
  return (
    <ScreenFooter>
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <View className="flex-1">
            <Typography variant="strong">{label}</Typography>
            <Typography variant="caption" color="text-secondary">
              {Math.round(fraction * 100)}% · Keep Gable open
            </Typography>
          </View>
        </View>
        <ProgressBar label={label} fraction={fraction} />
      </Card>
      {onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    </ScreenFooter>
  );
}
