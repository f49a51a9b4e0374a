import {
  asciiDigits,
  impliedMark,
  otherMark,
  readsBothWays,
  splitNumber,
  type DecimalMark,
} from '../amountText';
import { digitsOf, isCurrency } from '../currency';
import { AmbiguityError } from './question';
import type { Table } from './table';

/** The currencies that each sign can stand for. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BRL BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD',
    '£': 'GBP EGP FKP GIP SHP SSP',
    '¥': 'JPY CNY',
    KR: 'SEK NOK DKK ISK',
    RS: 'INR PKR LKR NPR MUR',
    '€': 'EUR',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    MX$: 'MXN',
    NT$: 'TWD',
    R$: 'BRL',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '฿': 'THB',
    '₦': 'NGN',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    FR: 'CHF',
    LEI: 'RON',
    R: 'ZAR',
    RM: 'MYR',
    RP: 'IDR',
    KD: 'KWD',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

const SIGN_AND_NUMBER = /^([^\d.,\-−(]*(?:\.(?= ))?)\s*(-?[\d.,](?:[\d.,'’ ]*\d)?)(?:[.,]-)?\s*(\D*)$/;
const LONGEST_SPELLING = 60;

/** The currencies that a code or a sign can mean; none if it is neither. */
export function currenciesOf(text: string): string[] {
  const sign = text.normalize('NFKC').trim().toUpperCase().replace(/\.$/, '');
  return isCurrency(sign) ? [sign] : (SIGNS.get(sign) ?? []);
}

/** Separates `€ 1.250,00` into its number and its sign. Text that is neither stays in `number`. */
export function splitAmount(cell: string): { number: string; sign: string } {
  const text = asciiDigits(cell);
  const match = text.length <= LONGEST_SPELLING && SIGN_AND_NUMBER.exec(text);
  const sign = match ? (match[1]! + match[3]!).trim() : '';
  return match && (sign === '' || currenciesOf(sign).length > 0)
    ? { number: match[2]!, sign }
    : { number: text, sign: '' };
}

/** Respells a number so that it reads only one way, for the form's own amount rule to check. */
export function unambiguousNumber(number: string, fileMark: DecimalMark): string {
  const parts = splitNumber(number, readsBothWays(number) ? fileMark : (impliedMark(number) ?? '.'));
  return parts ? `0${parts.whole}.${parts.fraction}` : number;
}

/** The file's decimal mark. Throws the question if an amount reads both ways and no other settles it. */
export function decimalMarkOf({ rows, delimiter }: Table, currency: string): DecimalMark {
  const proven = new Set<DecimalMark>();
  let doubtful: { line: number; number: string } | undefined;
  for (const { line, cells } of rows) {
    const { number } = splitAmount(cells.amount);
    const mark = impliedMark(number);
    if (readsBothWays(number)) doubtful ??= { line, number };
    else if (mark && splitNumber(number, mark)) proven.add(mark);
  }
  if (!doubtful || proven.size === 1) return proven.has(',') ? ',' : '.';

  const mark = impliedMark(doubtful.number)!;
  if (proven.size === 0) {
    if (digitsOf(currency) === 0) return otherMark(mark);
    // The app's own export of a three-digit currency.
    if (digitsOf(currency) === 3 && mark === '.' && delimiter === ',') return mark;
  }
  const [small, large] = [doubtful.number.replace(mark, '.'), doubtful.number.replace(mark, '')];
  throw new AmbiguityError(
    `${doubtful.number} on line ${doubtful.line} could be ${Number(small)} or ${large}. Say which, or write the amounts without thousands marks.`,
    [
      { label: `It is ${large}`, answer: { decimalMark: otherMark(mark) } },
      { label: `It is ${Number(small)}`, answer: { decimalMark: mark } },
    ],
  );
}
