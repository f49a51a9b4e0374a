import type { ReactNode } from 'react';
import { useBook } from '@/context/book';
import { monthlyAverage, shown, type Period } from '@/domain/averages';
import type { Minor, Subscription } from '@/interfaces/records';
import { AppText, type Tone } from '../../text';

/** Goes beside an average, which leaves running trials out. */
export function TrialsNote({ trials, period }: { trials: Subscription[]; period?: Period }): ReactNode {
  const { money } = useBook();
  const added = shown(monthlyAverage(trials), period);
  return (
    trials.length > 0 && (
      <AppText variant="label" tone="warnInk">{`+${money(added)} when trials end`}</AppText>
    )
  );
}

/** Goes beside the current month's charged total, which leaves them out too. */
export function TrialEndingNote({ amount, tone = 'warnInk' }: { amount: Minor; tone?: Tone }): ReactNode {
  const { money } = useBook();
  return (
    amount > 0 && <AppText variant="label" tone={tone}>{`${money.signed(amount)} trial ending`}</AppText>
  );
}
