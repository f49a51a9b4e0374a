import { z } from 'zod';
import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import type { Minor } from '@/interfaces/records';
import { asciiDigits, impliedMark, readsBothWays, splitNumber } from './amountText';
import { digitsOf, largestAmount, plainAmount } from './currency';
import { isDay, isSupportedDay } from './day';
import { UserError } from './errors';

export type FieldErrors = Record<string, string>;
export type Checked<Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FieldErrors };

/** Checks each field of a draft, keeping the first message for each. */
export function checkFields<Shape extends Record<string, z.ZodType>>(
  draft: { [Name in keyof Shape]: unknown },
  shape: Shape,
): Checked<{ [Name in keyof Shape]: z.output<Shape[Name]> }> {
  const value: Record<string, unknown> = {};
  let errors: FieldErrors | undefined;
  for (const name in shape) {
    const result = shape[name]!.safeParse(draft[name]);
    if (result.success) value[name] = result.data;
    else errors = { ...errors, [name]: result.error.issues[0]!.message };
  }
  return errors ? { errors } : { value: value as { [Name in keyof Shape]: z.output<Shape[Name]> } };
}

export function valueOrThrow<Value>(checked: Checked<Value>): Value {
  if (checked.errors) throw new UserError(Object.values(checked.errors).join(' '));
  return checked.value;
}

// SQLite ends text at a NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

type Field<Value> = z.ZodType<Value, string>;

export const textField = (label: string, longest: number): Field<string> =>
  z
    .string()
    .normalize('NFC')
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that cannot be stored.`)
    .refine(
      (text) => text.length <= longest || [...text].length <= longest,
      `${label} can have up to ${longest} characters.`,
    );

export const nameField = (label: string, longest: number): Field<string> =>
  z
    .string()
    .overwrite((text) => text.replace(/[\t\r\n]+/g, ' ').trim())
    .min(1, 'Enter a name.')
    .pipe(textField(label, longest));

export const wholeField = (lowest: number, highest: number, message: string): Field<number> =>
  z
    .string()
    .overwrite(asciiDigits)
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= lowest && value <= highest, message);

export const dayField = (label: string): Field<string> =>
  z
    .string()
    .refine(isDay, `${label} must be a real date.`)
    .refine(isSupportedDay, `${label} must be from ${FIRST_DAY.slice(0, 4)} to ${LAST_DAY.slice(0, 4)}.`);

/** Returns the amount, or the message that says what is wrong with it. */
function readAmount(typed: string, currency: string, largest: Minor): Minor | string {
  const text = asciiDigits(typed);
  const digits = digitsOf(currency);
  if (text === '') return 'Enter an amount.';
  if (/^[-−]/.test(text)) return 'The amount must be more than 0.';
  const parts = splitNumber(text, impliedMark(text) ?? '.');
  if (!parts) return `Enter the amount as a number, such as ${plainAmount(1299, currency)}.`;
  if (digits < 3 && readsBothWays(text)) {
    return `${text} could be read two ways. Leave out thousands marks${digits ? ` and use up to ${digits} decimals` : ''}.`;
  }
  if (/[1-9]/.test(parts.fraction.slice(digits))) {
    return digits
      ? `${currency} amounts have up to ${digits} decimals.`
      : `${currency} amounts have no decimals.`;
  }
  const amount = Number(parts.whole + parts.fraction.slice(0, digits).padEnd(digits, '0'));
  if (amount === 0) return 'The amount must be more than 0.';
  return amount > largest ? `The amount can be at most ${plainAmount(largest, currency)}.` : amount;
}

const amountFields = new Map<string, Field<Minor>>();

export function amountField(currency: string): Field<Minor> {
  let field = amountFields.get(currency);
  if (!field) {
    const largest = largestAmount(currency);
    field = z.string().transform((text, context) => {
      const amount = readAmount(text, currency, largest);
      if (typeof amount === 'number') return amount;
      context.addIssue(amount);
      return z.NEVER;
    });
    amountFields.set(currency, field);
  }
  return field;
}
