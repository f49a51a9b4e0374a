import type { ReactNode } from 'react';
import { IncomeForm } from '@/components/forms/IncomeForm';
import { MissingPage } from '@/components/page/MissingPage';
import { useBook } from '@/context/book';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function IncomeRoute(): ReactNode {
  const income = useRouteRecord(useBook().incomes);
  return income ? <IncomeForm income={income} /> : <MissingPage />;
}
