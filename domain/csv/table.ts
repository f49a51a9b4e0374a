import { CSV_MEGABYTES, CSV_ROWS, MEGABYTE } from '@/constants/limits';
import { UserError } from '../errors';
import { ALL_COLUMNS, keyword, REQUIRED_COLUMNS, type Column } from './columns';
import { parseCsv, type CsvRow } from './parse';

export interface TableRow {
  line: number;
  /** Empty for a column that the file lacks. */
  cells: Record<Column, string>;
  /** Filled cells lie beyond the header, so the others may have slipped. */
  overflows: boolean;
}

export interface Table {
  delimiter: string;
  rows: TableRow[];
}

interface Header extends CsvRow {
  delimiter: string;
  missing: Column[];
}

const DELIMITERS = [',', ';', '\t'];
const TITLE_ROWS = 100;
const NOT_UTF8 = 'This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" and try again.';
const columnByKeyword = new Map(ALL_COLUMNS.map((column) => [keyword(column), column]));

const columnsOf = (row: CsvRow): (Column | undefined)[] =>
  row.cells.map((cell) => columnByKeyword.get(keyword(cell)));
const isFilled = (cell: string): boolean => cell.trim() !== '';

function decode(bytes: Uint8Array): string {
  if (bytes.length > CSV_MEGABYTES * MEGABYTE) throw new UserError(`This file is over ${CSV_MEGABYTES} MB.`);
  // UTF-16 without a byte-order mark can pass as UTF-8 that is full of NULs.
  if (bytes.includes(0)) throw new UserError(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(NOT_UTF8);
  }
}

/** The row near the top, under whichever delimiter, that names the most required columns. */
function findHeader(text: string): Header {
  let best: Header = { line: 0, cells: [], delimiter: ',', missing: [...REQUIRED_COLUMNS] };
  let syntaxError: unknown;
  for (const delimiter of DELIMITERS) {
    try {
      for (const row of parseCsv(text, delimiter)) {
        const columns = columnsOf(row);
        const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
        if (missing.length === 0) return { ...row, delimiter, missing };
        if (missing.length < best.missing.length) best = { ...row, delimiter, missing };
        if (row.line > TITLE_ROWS) break;
      }
    } catch (error) {
      syntaxError ??= error;
    }
  }
  if (best.line === 0 && syntaxError) throw syntaxError;
  throw new UserError(
    `This file has no ${best.missing.map((column) => `"${column}"`).join(' or ')} column. A subscriptions file needs a header row with ${REQUIRED_COLUMNS.join(', ')}.`,
  );
}

/** Turns a file into rows of named cells, passing over title rows, empty rows and unknown columns. */
export function readTable(bytes: Uint8Array): Table {
  const text = decode(bytes);
  if (!isFilled(text)) throw new UserError('This file is empty.');
  const header = findHeader(text);
  const columns = columnsOf(header);
  const repeated = ALL_COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (repeated) throw new UserError(`This file has two "${repeated}" columns. Remove or rename one.`);
  const positions = ALL_COLUMNS.map((column) => [column, columns.indexOf(column)] as const);

  const rows: TableRow[] = [];
  for (const { line, cells } of parseCsv(text, header.delimiter)) {
    if (line <= header.line || !cells.some(isFilled)) continue;
    if (rows.length === CSV_ROWS) throw new UserError('This file has more than 20,000 rows.');
    const named = {} as Record<Column, string>;
    for (const [column, position] of positions) named[column] = cells[position] ?? '';
    rows.push({ line, cells: named, overflows: cells.slice(columns.length).some(isFilled) });
  }
  return { delimiter: header.delimiter, rows };
}
