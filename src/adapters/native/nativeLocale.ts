import { getCurrencies, getLocales } from 'react-native-localize';
import type { Locale } from '../Locale';

export const nativeLocale: Locale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
  getCurrency: () => getCurrencies()[0],
};
