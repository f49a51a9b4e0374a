import { deviceLocale } from './locale';

type WeekAware = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization gives no first weekday in a browser. Intl counts Monday as 1 and Sunday as 7. */
export const firstWeekday = (): number =>
  ((new Intl.Locale(deviceLocale()) as WeekAware).getWeekInfo?.().firstDay ?? 1) % 7;
