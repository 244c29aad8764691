export interface Locale {
  /** A BCP 47 tag, such as `en-US`. */
  getLanguageTag(): string;
  /** The ISO 4217 code of the phone's region, if the region has one. */
  getCurrency(): string | undefined;
}
