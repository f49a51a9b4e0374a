import { z } from 'zod';
import * as limit from '@/constants/limits';
import { PALETTE, UNCATEGORISED } from '@/constants/palette';
import type { Category, Cycle, IncomeInput, Subscription, SubscriptionInput } from '@/interfaces/records';
import { localDay } from './day';
import type { IncomeDraft, SubscriptionDraft } from './drafts';
import { amountField, checkFields, dayField, nameField, textField, wholeField, type Checked } from './fields';
import { hasPastCharges, type EditChoices } from './lifecycle';
import { cycleKey } from './schedule';
import { foldName } from './text';
import { PRO } from './tiers';

const name = nameField('The name', limit.NAME_LENGTH);
const startDate = dayField('The start date');
const trialEndsOn = dayField('The trial end');
const nextChargeDate = dayField('The next charge date');
const notes = textField('Notes', limit.NOTES_LENGTH);
const customEvery = wholeField(
  1,
  limit.LONGEST_INTERVAL,
  `The interval must be a whole number from 1 to ${limit.LONGEST_INTERVAL}.`,
);
const semiDay = wholeField(1, limit.LAST_SEMI_DAY, `Each day must be from 1 to ${limit.LAST_SEMI_DAY}.`);
const reminders = z
  .array(
    wholeField(0, limit.EARLIEST_REMINDER, `A reminder must be 0 to ${limit.EARLIEST_REMINDER} days before.`),
  )
  .max(PRO.reminders, `A subscription can have up to ${PRO.reminders} reminders.`)
  .refine((offsets) => new Set(offsets).size === offsets.length, 'Two reminders are on the same day.');
const colour = z.enum(
  PALETTE.map((entry) => entry.colour),
  'Choose a colour.',
);
const skipped = z.unknown().transform(() => null);

export const categoryName = nameField('The category', limit.CATEGORY_NAME_LENGTH);

function checkCycle(draft: IncomeDraft): Checked<Cycle> {
  const { cycleType, customUnit } = draft;
  const plain: Cycle = { cycleType, customEvery: null, customUnit: null, semiDays: null };
  if (cycleType === 'custom') {
    const { value, errors } = checkFields(draft, { customEvery });
    return errors ? { errors } : { value: { ...plain, ...value, customUnit } };
  }
  if (cycleType !== 'semimonthly') return { value: plain };
  const { value, errors } = checkFields(draft, { semiFirst: semiDay, semiSecond: semiDay });
  if (errors) return { errors };
  const { semiFirst, semiSecond } = value;
  if (semiFirst === semiSecond) return { errors: { semiSecond: 'The two days must differ.' } };
  return {
    value: { ...plain, semiDays: [Math.min(semiFirst, semiSecond), Math.max(semiFirst, semiSecond)] },
  };
}

export function checkIncome(draft: IncomeDraft, currency: string): Checked<IncomeInput> {
  const basics = checkFields(draft, { name, amount: amountField(currency), startDate });
  const cycle = checkCycle(draft);
  if (basics.errors || cycle.errors) return { errors: { ...basics.errors, ...cycle.errors } };
  const { amount, ...rest } = basics.value;
  return { value: { ...rest, ...cycle.value, amountMinor: amount } };
}

export function checkSubscription(draft: SubscriptionDraft, currency: string): Checked<SubscriptionInput> {
  const basics = checkIncome(draft, currency);
  const extras = checkFields(draft, {
    notes,
    reminders,
    trialEndsOn: draft.hasTrial ? trialEndsOn : skipped,
  });
  const errors = { ...basics.errors, ...extras.errors };
  if (draft.hasTrial && !errors.startDate && draft.trialEndsOn < draft.startDate) {
    errors.trialEndsOn ??= 'The trial cannot end before the start date.';
  }
  if (basics.errors || extras.errors || errors.trialEndsOn) return { errors };
  return {
    value: {
      ...basics.value,
      ...extras.value,
      categoryId: draft.categoryId || null,
      essential: draft.essential,
    },
  };
}

/** A new cycle on an item with past charges needs a date to start from, unless a running trial gives one. */
export function needsNextChargeDate(
  draft: SubscriptionDraft,
  before: Subscription | undefined,
  now: Date,
): boolean {
  const cycle = checkCycle(draft).value;
  if (!before || !cycle || draft.correctPast || (draft.hasTrial && draft.trialEndsOn >= localDay(now)))
    return false;
  return cycleKey(cycle) !== cycleKey(before) && hasPastCharges(before, now);
}

/** Checks the subscription form, whose questions depend on the item being edited. */
export function checkEdit(
  draft: SubscriptionDraft,
  before: Subscription | undefined,
  currency: string,
  now: Date,
): Checked<{ input: SubscriptionInput; choices: EditChoices }> {
  const input = checkSubscription(draft, currency);
  const next = checkFields(draft, {
    nextChargeDate: needsNextChargeDate(draft, before, now)
      ? nextChargeDate.refine((day) => day >= localDay(now), 'The next charge cannot be in the past.')
      : skipped,
  });
  if (input.errors || next.errors) return { errors: { ...input.errors, ...next.errors } };
  return { value: { input: input.value, choices: { ...next.value, correctPast: draft.correctPast } } };
}

export type CategoryDraft = Pick<Category, 'name' | 'colour'>;

export function checkCategory(draft: CategoryDraft, others: readonly Category[]): Checked<CategoryDraft> {
  const isFree = (text: string): boolean =>
    [UNCATEGORISED, ...others].every((other) => foldName(other.name) !== foldName(text));
  return checkFields(draft, {
    name: categoryName.refine(isFree, 'There is already a category with this name.'),
    colour,
  });
}

export interface PassphraseDraft {
  passphrase: string;
  repeated: string;
}

export function checkPassphrase(draft: PassphraseDraft): Checked<PassphraseDraft> {
  return checkFields(draft, {
    passphrase: textField('The passphrase', 1000).refine(
      (text) => [...text].length >= limit.PASSPHRASE_LENGTH,
      `Use at least ${limit.PASSPHRASE_LENGTH} characters.`,
    ),
    repeated: z.literal(draft.passphrase, 'The two passphrases differ.'),
  });
}
