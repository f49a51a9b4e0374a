import type { DecimalMark } from '../amountText';
import { UserError } from '../errors';

/** What the user has said about a file that reads more than one way. */
export interface Answers {
  dateOrder?: 'day-first' | 'month-first';
  decimalMark?: DecimalMark;
  /** The currency that an empty app takes on. */
  currency?: string;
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

/** How a file writes its dates and numbers, once that is settled. */
export type Spelling = Required<Pick<Answers, 'dateOrder' | 'decimalMark'>>;
