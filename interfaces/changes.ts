import type { Ledger, Subscription } from './records';

/** What a write did, so that the screens can follow without reading everything again. */
export interface LedgerChange extends Partial<Ledger> {
  saved?: Subscription;
  deletedId?: string;
}
