import type { DecimalMark } from '../amountText';
import { UserError } from '../errors';

/** What the user has said about a file that reads more than one way. */
export interface Answers {
  dateOrder?: 'day-first' | 'month-first';
  decimalMark?: DecimalMark;
}

/** The file cannot be read until one of `choices` is taken. */
export class AmbiguityError extends UserError {
  constructor(
    message: string,
    readonly choices: { label: string; answer: Answers }[],
  ) {
    super(message);
  }
}
