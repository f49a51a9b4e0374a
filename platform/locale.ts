import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';

const regionCurrencies: Record<string, string | undefined> = countryToCurrency;

export const deviceLocale = (): string => getLocales()[0].languageTag;

/** Browsers, and some phones, name no currency, so the region decides. */
export function deviceCurrency(): string | undefined {
  const { currencyCode, regionCode } = getLocales()[0];
  return currencyCode ?? regionCurrencies[regionCode ?? ''];
}
