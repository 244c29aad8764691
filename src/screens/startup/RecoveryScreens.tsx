import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyListView } from '../../components/EmptyListView';
import { Screen, ScreenContent } from '../../components/Screen';
import { NewerDatabaseError } from '../../database/migrations/migrateDatabase';

function RecoveryScreen(props: ComponentProps<typeof EmptyListView>) {
  return (
    <Screen>
      <ScreenContent>
        <View className="grow justify-center">
          <EmptyListView icon={TriangleAlert} tone="warning" {...props} />
        </View>
      </ScreenContent>
    </Screen>
  );
}

export function StartupErrorScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  if (error instanceof NewerDatabaseError) {
    return (
      <RecoveryScreen
        icon={CircleArrowUp}
        tone="info"
        title="Update Gable to continue"
        message="Your records were saved by a newer version of Gable. They haven’t been changed, and will open once you update."
      />
    );
  }
  return (
    <RecoveryScreen
      title="Couldn’t open your records"
      message="Nothing has been deleted. Check that your phone has free storage, then try again. Don’t remove the app: that would erase your records."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Gable couldn’t show that screen. Your saved records are safe."
      action={{ label: 'Back to Home', onPress: resetErrorBoundary }}
    />
  );
}
