import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useBook } from '@/context/book';
import { itemAverage, shown } from '@/domain/averages';
import { ALL_TIME } from '@/domain/day';
import { incomeDraft, type IncomeDraft } from '@/domain/drafts';
import { chargeDays } from '@/domain/schedule';
import { checkIncome } from '@/domain/validation';
import { useDeleteIncome, useSaveIncome } from '@/hooks/data/records';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { Income } from '@/interfaces/records';
import { fullDate } from '@/utils/dates';
import { AmountHero } from './AmountHero';
import { CycleFields } from './CycleFields';
import { FormText } from './fields';
import { FormPage } from './FormPage';

function LiveAmount(): ReactNode {
  const { money, today, settings } = useBook();
  const { value } = checkIncome({ ...(useWatch() as IncomeDraft), name: '-' }, settings.currency);
  const summary = value
    ? `Next payment ${fullDate(chargeDays(value, today, ALL_TIME.to, 1)[0]!)} · ${money(shown(itemAverage(value)))} a month on average`
    : 'What one payment brings in';
  return <AmountHero fill="earn" summary={summary} />;
}

export function IncomeForm({ income }: { income?: Income }): ReactNode {
  const { settings, today } = useBook();
  const { mutateAsync: save } = useSaveIncome();
  const { mutateAsync: remove } = useDeleteIncome();
  const form = useDraftForm(incomeDraft(income, settings.currency, today), (draft) =>
    checkIncome(draft, settings.currency),
  );
  return (
    <FormPage
      form={form}
      title={income ? 'Edit income' : 'New income'}
      fill="earn"
      top={<LiveAmount />}
      onSave={(draft) => save({ id: income?.id, draft })}
      removal={
        income && {
          question: `Delete ${income.name}?`,
          consequence: 'Your margin will no longer count it.',
          run: () => remove(income.id),
        }
      }
    >
      <FormText name="name" label="Name" />
      <CycleFields />
    </FormPage>
  );
}
