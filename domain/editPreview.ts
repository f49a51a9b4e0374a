import type { Subscription } from '@/interfaces/records';
import type { SubscriptionDraft } from './drafts';
import { changesTerms, correctableCharges, createSubscription, editSubscription } from './lifecycle';
import { checkEdit, checkSubscription, needsNextChargeDate } from './validation';

export interface EditPreview {
  /** The item as it would be saved; absent while its price or dates are not valid. */
  result?: Subscription;
  asksNextCharge: boolean;
  /** The past charges that could be corrected; 0 while the terms are as they were. */
  correctable: number;
}

/** What the form shows about a draft while it is being typed. */
export function previewEdit(
  typed: SubscriptionDraft,
  before: Subscription | undefined,
  currency: string,
  now: Date,
): EditPreview {
  // The fields that have no bearing on the charges must not hold the preview back.
  const draft = { ...typed, name: '-', notes: '', reminders: [] };
  const input = checkSubscription(draft, currency).value;
  const edit = checkEdit(draft, before, currency, now).value;
  return {
    result:
      edit &&
      (before
        ? editSubscription(before, edit.input, edit.choices, now).item
        : createSubscription('', edit.input, now)),
    asksNextCharge: needsNextChargeDate(draft, before, now),
    correctable: before && input && changesTerms(before, input) ? correctableCharges(before, now) : 0,
  };
}
