import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { StagingProgress } from '../../hooks/useDraftPhotos';
import { useColors } from '../../theme/colors';

/** Covers the draft's screens while photos are resized. */
export function StagingOverlay({ completedCount, totalCount }: StagingProgress) {
  const colors = useColors();
  const text =
    totalCount === 1
      ? 'Preparing your photo'
      : `Preparing photo ${completedCount + 1} of ${totalCount}`;
  useAnnouncement(text);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={text}
      className="absolute inset-0 items-center justify-center bg-scrim"
    >
      <Card className="w-64 items-center gap-3 p-6">
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Typography variant="strong" className="text-center">
          {text}
        </Typography>
        {totalCount > 1 && (
          <ProgressBar label="Photos prepared" fraction={completedCount / totalCount} />
        )}
      </Card>
    </View>
  );
}
