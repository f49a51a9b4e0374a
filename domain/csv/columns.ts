export const PLAIN_COLUMNS = [
  'name',
  'amount',
  'currency',
  'cycle',
  'every',
  'unit',
  'start_date',
  'category',
  'essential',
  'trial_end',
  'status',
] as const;
export const ALL_COLUMNS = [...PLAIN_COLUMNS, 'notes', 'reminders'] as const;

export type Column = (typeof ALL_COLUMNS)[number];

export const REQUIRED_COLUMNS: readonly Column[] = ['name', 'amount', 'cycle', 'start_date'];

/** Headers and keywords match in any case, spacing or punctuation. */
export const keyword = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-.:*\u2010-\u2015\u200b]/g, '');
