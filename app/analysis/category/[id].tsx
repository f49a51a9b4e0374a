import type { ReactNode } from 'react';
import { CategoryReport } from '@/components/ui/analytics/CategoryReport';
import { MissingPage } from '@/components/page/MissingPage';
import { UNCATEGORISED } from '@/constants/palette';
import { useBook } from '@/context/book';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function CategoryReportRoute(): ReactNode {
  const category = useRouteRecord([...useBook().categories, UNCATEGORISED]);
  return category ? <CategoryReport category={category} /> : <MissingPage />;
}
