import type { CycleType, CycleUnit, Day, IncomeInput, Subscription } from '@/interfaces/records';
import { nextCharges } from './charges';
import { plainAmount } from './currency';

/** A form's fields as typed. CSV rows are turned into the same shape, so both meet the same rules. */
export interface IncomeDraft {
  name: string;
  amount: string;
  cycleType: CycleType;
  customEvery: string;
  customUnit: CycleUnit;
  semiFirst: string;
  semiSecond: string;
  startDate: string;
}

export interface SubscriptionDraft extends IncomeDraft {
  /** Empty for none. */
  categoryId: string;
  essential: boolean;
  hasTrial: boolean;
  trialEndsOn: string;
  notes: string;
  reminders: string[];
  correctPast: boolean;
  nextChargeDate: string;
}

export function incomeDraft(income: IncomeInput | undefined, currency: string, today: Day): IncomeDraft {
  return {
    name: income?.name ?? '',
    amount: income ? plainAmount(income.amountMinor, currency) : '',
    cycleType: income?.cycleType ?? 'monthly',
    customEvery: String(income?.customEvery ?? 3),
    customUnit: income?.customUnit ?? 'month',
    semiFirst: String(income?.semiDays?.[0] ?? 1),
    semiSecond: String(income?.semiDays?.[1] ?? 15),
    startDate: income?.startDate ?? today,
  };
}

export function subscriptionDraft(
  item: Subscription | undefined,
  currency: string,
  today: Day,
): SubscriptionDraft {
  return {
    ...incomeDraft(item, currency, today),
    categoryId: item?.categoryId ?? '',
    essential: item?.essential ?? false,
    hasTrial: Boolean(item?.trialEndsOn),
    trialEndsOn: item?.trialEndsOn ?? '',
    notes: item?.notes ?? '',
    reminders: (item?.reminders ?? [1]).map(String),
    correctPast: false,
    nextChargeDate: (item && nextCharges({ ...item, status: 'active' }, today, 1)[0]) ?? today,
  };
}
