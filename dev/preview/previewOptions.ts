import { STORE_BEHAVIORS } from '../adapters/fakeBilling';

/** The simulated conditions. Each is a panel control and a URL parameter; the first value is the default. */
export const OPTION_VALUES = {
  plan: ['none', 'trial', 'active', 'lifetime', 'expired', 'unverified'],
  store: STORE_BEHAVIORS,
  network: ['online', 'offline'],
  camera: ['granted', 'denied', 'blocked', 'unavailable'],
  library: ['granted', 'denied', 'blocked'],
  notifications: ['undetermined', 'granted', 'blocked'],
  storage: ['normal', 'full', 'slow', 'failing', 'photosMissing'],
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type PreviewOptions = { [Name in OptionName]: (typeof OPTION_VALUES)[Name][number] };

export const OPTION_NAMES = Object.keys(OPTION_VALUES) as OptionName[];

/** URL parameters that apply only while the page loads. */
export interface LaunchParameters {
  /** Replaces the stored data: `empty`, `sample`, `newerVersion`, or a number of generated records. */
  data?: string;
  /** The clock's start, such as `2027-01-08T09:41`. */
  now?: string;
  /** The system text size, such as `2`. */
  textScale?: string;
  /** Draws the status bar and the home indicator in a phone-sized window too. */
  systemBars?: 'visible';
  /** Loads a minified build without development checks. */
  bundle?: 'production';
}

export interface PreviewControls {
  setOption<Name extends OptionName>(name: Name, value: PreviewOptions[Name]): void;
}

declare global {
  interface Window {
    /** Lets Playwright change an option while the app runs. */
    previewControls: PreviewControls;
  }
}
