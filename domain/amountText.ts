export type DecimalMark = '.' | ',';

const GROUPED = /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/;

export const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');

/** Turns full-width, Arabic and Persian digits and marks, which local keypads type, into ASCII. */
export const asciiDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, "'")
    .trim();

/** Whether `1,250` or `1.250` could be either one and a quarter or a thousand and more. */
export const readsBothWays = (text: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);

/** The decimal mark that a number's own spelling implies: its last mark, unless that one repeats. */
export function impliedMark(text: string): DecimalMark | null {
  const last = text[Math.max(text.lastIndexOf('.'), text.lastIndexOf(','))] as DecimalMark | undefined;
  if (!last) return null;
  return text.indexOf(last) === text.lastIndexOf(last) ? last : otherMark(last);
}

/** The digits on each side of `mark`, or null if the text is no number or its groups are not thousands. */
export function splitNumber(text: string, mark: DecimalMark): { whole: string; fraction: string } | null {
  const [left = '', fraction = '', ...extra] = text.split(mark);
  const whole = left.replace(/[., '’]/g, '_');
  const wellFormed =
    extra.length === 0 && /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  if (!wellFormed || left.includes('_') || whole + fraction === '') return null;
  return { whole: whole.replace(/_/g, ''), fraction };
}
