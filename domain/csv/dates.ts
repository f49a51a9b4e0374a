import type { Day } from '@/interfaces/records';
import { asciiDigits } from '../amountText';
import { composeDay } from '../day';
import { AmbiguityError, type Answers } from './question';
import type { TableRow } from './table';

type DateOrder = NonNullable<Answers['dateOrder']>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const CLOCK_TIME = /(t|,? +)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const YEAR_FIRST = /^(\d{4})[-/.年년 ] ?(\d{1,2})[-/.月월 ] ?(\d{1,2})[.日일]?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const LONGEST_SPELLING = 60;

const tidy = (cell: string): string =>
  cell.length > LONGEST_SPELLING
    ? ''
    : asciiDigits(cell)
        .toLowerCase()
        .replace(/[\u2010-\u2015]/g, '-')
        .replace(CLOCK_TIME, '')
        .replace(WEEKDAY, '');

const fullYear = (digits: string): number =>
  digits.length === 4 ? +digits : +digits + (+digits < 70 ? 2000 : 1900);
const monthNumber = (name: string): number => MONTHS.findIndex((month) => month.startsWith(name)) + 1;

/** The cell as `YYYY-MM-DD`, not yet checked to exist; null if it is spelled in no known way. */
export function readDate(cell: string, order: DateOrder): Day | null {
  const text = tidy(cell);
  let match = YEAR_FIRST.exec(text);
  if (match) return composeDay(+(match[1] ?? match[4])!, +(match[2] ?? match[5])!, +(match[3] ?? match[6])!);
  if ((match = YEAR_LAST.exec(text))) {
    const [month, day] = order === 'day-first' ? [match[2], match[1]] : [match[1], match[2]];
    return composeDay(fullYear(match[3]!), +month!, +day!);
  }
  if ((match = DAY_THEN_NAME.exec(text)))
    return composeDay(fullYear(match[3]!), monthNumber(match[2]!), +match[1]!);
  if ((match = NAME_THEN_DAY.exec(text)))
    return composeDay(fullYear(match[3]!), monthNumber(match[1]!), +match[2]!);
  return null;
}

/** Whether the file writes the day or the month first. Throws the question if its dates do not tell. */
export function dateOrderOf(rows: readonly TableRow[]): DateOrder {
  const proven = new Set<DateOrder>();
  let doubtful: { line: number; cell: string } | undefined;
  for (const { line, cells } of rows) {
    for (const cell of [cells.start_date, cells.trial_end]) {
      const match = cell && YEAR_LAST.exec(tidy(cell));
      if (!match) continue;
      const [first, second] = [+match[1]!, +match[2]!];
      if (first > 12 && second <= 12) proven.add('day-first');
      else if (second > 12 && first <= 12) proven.add('month-first');
      else if (first <= 12 && first !== second) doubtful ??= { line, cell: cell.trim() };
    }
  }
  if (proven.size > 1 || (proven.size === 0 && doubtful)) {
    const cause =
      proven.size > 1
        ? 'Some dates in this file have the day first and others the month.'
        : `Nothing in this file tells day from month: ${doubtful!.cell} on line ${doubtful!.line} could be either.`;
    throw new AmbiguityError(`${cause} Say which comes first, or write the dates as YYYY-MM-DD.`, [
      { label: 'Day first', answer: { dateOrder: 'day-first' } },
      { label: 'Month first', answer: { dateOrder: 'month-first' } },
    ]);
  }
  return proven.has('month-first') ? 'month-first' : 'day-first';
}
