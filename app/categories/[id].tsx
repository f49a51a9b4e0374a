import type { ReactNode } from 'react';
import { CategoryForm } from '@/components/forms/CategoryForm';
import { MissingPage } from '@/components/page/MissingPage';
import { useBook } from '@/context/book';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function CategoryRoute(): ReactNode {
  const category = useRouteRecord(useBook().categories);
  return category ? <CategoryForm category={category} /> : <MissingPage />;
}
