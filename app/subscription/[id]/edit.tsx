import type { ReactNode } from 'react';
import { SubscriptionForm } from '@/components/forms/SubscriptionForm';
import { MissingPage } from '@/components/page/MissingPage';
import { useBook } from '@/context/book';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function EditRoute(): ReactNode {
  const item = useRouteRecord(useBook().subscriptions);
  return item ? <SubscriptionForm item={item} /> : <MissingPage />;
}
