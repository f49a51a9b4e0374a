import { data as iso4217 } from 'currency-codes';
import { Decimal } from 'decimal.js';
import type { Minor } from '@/interfaces/records';

export interface Currency {
  code: string;
  name: string;
  digits: number;
}

// Funds, metals and test codes: nobody is billed in them.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: Currency[] = iso4217
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const digitsByCode = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code: string): boolean => digitsByCode.has(code);

export function digitsOf(code: string): number {
  const digits = digitsByCode.get(code);
  if (digits === undefined) throw new RangeError(`Unknown currency ${code}`);
  return digits;
}

/** 9,999,999.99 at face value, or the nearest amount below it that the currency can express. */
export const largestAmount = (code: string): Minor =>
  new Decimal('9999999.99')
    .times(10 ** digitsOf(code))
    .floor()
    .toNumber();

/** With a decimal point and no grouping, as files and form fields hold it. */
export const plainAmount = (amount: Minor, code: string): string =>
  new Decimal(`${amount}e-${digitsOf(code)}`).toFixed(digitsOf(code));
