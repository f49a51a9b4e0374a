import { getCalendars } from 'expo-localization';

/** 0 is Sunday. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;
