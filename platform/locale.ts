import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const regionCurrencies: Record<string, string | undefined> = countryToCurrency;

export const deviceLocale = (): string => getLocales()[0].languageTag;

/** Browsers, and some phones, name no currency, so the region decides. */
export function deviceCurrency(): string | undefined {
  const { currencyCode, regionCode } = getLocales()[0];
  return currencyCode ?? regionCurrencies[regionCode ?? ''];
}

/** 0 is Sunday. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;
