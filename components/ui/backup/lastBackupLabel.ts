import { localDay } from '@/domain/day';
import { fullDate } from '@/utils/dates';

export const lastBackupLabel = (madeAt: string | null): string =>
  madeAt ? fullDate(localDay(new Date(madeAt))) : 'Never';
