import { newId } from '@/database/ids';
import { deleteRow, upsertRows } from '@/database/rows';
import { write } from '@/database/session';
import { INCOME, selectIncomes } from '@/database/tables/incomes';
import { selectSettings } from '@/database/tables/settings';
import type { IncomeDraft } from '@/domain/drafts';
import { valueOrThrow } from '@/domain/fields';
import { checkIncome } from '@/domain/validation';
import type { LedgerChange } from '@/interfaces/changes';

export const saveIncome = ({
  id = newId(),
  draft,
}: {
  id?: string;
  draft: IncomeDraft;
}): Promise<LedgerChange> =>
  write(async (db) => {
    const input = valueOrThrow(checkIncome(draft, (await selectSettings(db)).currency));
    await upsertRows(db, INCOME, [{ ...input, id }]);
    return { incomes: await selectIncomes(db) };
  });

export const deleteIncome = (id: string): Promise<LedgerChange> =>
  write(async (db) => {
    await deleteRow(db, INCOME, id);
    return { incomes: await selectIncomes(db) };
  });
