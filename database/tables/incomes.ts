import type { Income } from '@/interfaces/records';
import type { Connection } from '../driver';
import { jsonRow, selectRows, type Table } from '../rows';

export const INCOME: Table = {
  name: 'income',
  columns: ['id', 'name', 'amountMinor', 'cycleType', 'customEvery', 'customUnit', 'semiDays', 'startDate'],
  lists: ['semiDays'],
};

export const selectIncomes = (db: Connection): Promise<Income[]> =>
  selectRows(db, jsonRow(INCOME), INCOME.name);
