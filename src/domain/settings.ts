export interface Settings {
  aiAlwaysAllow: boolean;
  defaultCurrency: string;
  hasCompletedFirstLaunch: boolean;
  areRemindersEnabled: boolean;
  hasPromptedForReminders: boolean;
  /** An ISO 8601 timestamp. */
  lastExportSharedAt: string | null;
}
