import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CategoryType } from '../domain/category';
import type { PhotoSource } from '../domain/photo';
import type { DraftOrigin } from '../domain/recordDraft';

export type TabRoutes = {
  Home: undefined;
  Records: undefined;
  Warranties: undefined;
  Maintenance: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `source` opens that photo source at once. */
  Draft: { origin: DraftOrigin; source?: PhotoSource };
  /** `emphasis: 'warranty'` puts the coverage and the receipt first. */
  RecordDetail: { recordId: string; emphasis?: 'warranty' };
  RecordPhotos: { recordId: string; photoId: string };
  SomethingBroke: undefined;
  TaskDetail: { taskId: string };
  /** `recordId` and `templateId` prefill a new task. */
  TaskEditor: { taskId?: string; recordId?: string; templateId?: string };
  Plans: undefined;
  Categories: { type: CategoryType };
  Export: undefined;
  Restore: undefined;
  Privacy: undefined;
  Terms: undefined;
};

/** The screens that share one draft. */
export type DraftRoutes = {
  Capture: { source?: PhotoSource };
  PhotoReview: undefined;
  RecordEditor: undefined;
  PhotoReading: { photoId: string };
  DraftPhotos: { photoId: string };
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type DraftScreenProps<Name extends keyof DraftRoutes> = CompositeScreenProps<
  NativeStackScreenProps<DraftRoutes, Name>,
  RootScreenProps<'Draft'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
