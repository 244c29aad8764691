import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FallbackScreen } from '../components/FallbackScreen';
import type { DraftOrigin, RecordDraft } from '../domain/recordDraft';
import { useInitialDraft } from '../hooks/useDraftQueries';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { DraftProvider } from '../screens/capture/DraftProvider';
import { PhotoReviewScreen } from '../screens/capture/PhotoReviewScreen';
import { DraftPhotosScreen } from '../screens/photos/DraftPhotosScreen';
import { PhotoReadingScreen } from '../screens/reading/PhotoReadingScreen';
import { RecordEditorScreen } from '../screens/records/editor/RecordEditorScreen';
import { PHOTO_VIEWER_OPTIONS, STACK_OPTIONS } from './screenOptions';
import type { DraftRoutes, RootScreenProps } from './types';

const Stack = createNativeStackNavigator<DraftRoutes>();

function getInitialRouteName(
  origin: DraftOrigin,
  { recordId, values, photos }: RecordDraft,
): keyof DraftRoutes {
  if (origin.type === 'capture' || origin.type === 'attachment') return 'Capture';
  const needsReview =
    origin.type === 'recovered' && recordId === null && values.title === '' && photos.length > 0;
  return needsReview ? 'PhotoReview' : 'RecordEditor';
}

export function DraftNavigator({ route }: RootScreenProps<'Draft'>) {
  const { origin, source } = route.params;
  const draftQuery = useInitialDraft(route.key, origin);
  if (!draftQuery.data) return <FallbackScreen subject="record" query={draftQuery} />;

  return (
    <DraftProvider origin={origin} initialDraft={draftQuery.data}>
      <Stack.Navigator
        initialRouteName={getInitialRouteName(origin, draftQuery.data)}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="Capture" component={CaptureScreen} initialParams={{ source }} />
        <Stack.Screen name="PhotoReview" component={PhotoReviewScreen} />
        <Stack.Screen name="PhotoReading" component={PhotoReadingScreen} />
        <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
        <Stack.Screen
          name="DraftPhotos"
          component={DraftPhotosScreen}
          options={PHOTO_VIEWER_OPTIONS}
        />
      </Stack.Navigator>
    </DraftProvider>
  );
}
