import type { ReactNode } from 'react';
import { useBook } from '@/context/book';
import type { Minor } from '@/interfaces/records';
import { Spread } from '../../layout';
import { AppText } from '../../text';

/** Each amount is rounded by itself, so this shows what the rows lack to reach their total. */
export function RoundingRow({ amount }: { amount: Minor }): ReactNode {
  const { money } = useBook();
  if (amount === 0) return null;
  return (
    <Spread testID="rounding-row">
      <AppText variant="caption" tone="muted">
        Rounding
      </AppText>
      <AppText variant="caption" tone="muted">
        {money.signed(amount)}
      </AppText>
    </Spread>
  );
}
